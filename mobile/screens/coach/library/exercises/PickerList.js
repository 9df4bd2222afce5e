import { matchesSearch } from '@damson/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CheckMark from '../../../../components/CheckMark';
import IconTile from '../../../../components/IconTile';
import Loadable from '../../../../components/Loadable';
import Row from '../../../../components/Row';
import { useLibraryExercises } from '../../../../src/queries/exercises';
import SheetSearchList from '../../SheetSearchList';
import LibraryRow from './LibraryRow';

const asCheckbox = isChosen => ({
    role: 'checkbox',
    'aria-checked': isChosen,
    mark: <CheckMark checked={isChosen} />,
});

/** The library to search, inside a sheet. With `chosenIds`, its rows are checkboxes. */
const PickerList = ({ chosenIds, exceptId, onChoose, onCreate }) => {
    const { t } = useTranslation();
    const library = useLibraryExercises();
    const [search, setSearch] = useState('');
    const name = search.trim();

    const found = library.data?.filter(
        exercise => !exercise.archived && exercise.id !== exceptId && matchesSearch(exercise.name, name),
    );

    const create = (
        <Row
            title={t(name ? 'library.picker.createNamed' : 'library.exercises.create', { name })}
            tone="primary"
            leading={<IconTile icon="add" size={52} />}
            onPress={() => onCreate(name)}
        />
    );

    return (
        <SheetSearchList
            label={t('library.exercises.search')}
            search={search}
            onSearch={setSearch}
            data={found}
            renderItem={({ item }) => (
                <LibraryRow
                    exercise={item}
                    chevron={false}
                    onPress={() => onChoose(item)}
                    {...(chosenIds && asCheckbox(chosenIds.includes(item.id)))}
                />
            )}
            ListHeaderComponent={name ? null : create}
            ListEmptyComponent={<Loadable of={library}>{null}</Loadable>}
            ListFooterComponent={name ? create : null}
        />
    );
};

export default PickerList;
