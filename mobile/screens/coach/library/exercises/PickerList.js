import { matchesSearch } from '@damson/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import CheckMark from '../../../../components/CheckMark';
import SearchField from '../../../../components/form/SearchField';
import IconTile from '../../../../components/IconTile';
import Loadable from '../../../../components/Loadable';
import Row from '../../../../components/Row';
import { SheetList } from '../../../../components/sheetBodies';
import { useLibraryExercises } from '../../../../src/queries/exercises';
import { themedStyles } from '../../../../src/theme';
import ExerciseRow from './ExerciseRow';

const asCheckbox = isChosen => ({
    role: 'checkbox',
    'aria-checked': isChosen,
    mark: <CheckMark checked={isChosen} />,
});

/** The library to search, inside a sheet. With `chosenIds`, its rows are checkboxes. */
const PickerList = ({ chosenIds, exceptId, onChoose, onCreate }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const library = useLibraryExercises();
    const [search, setSearch] = useState('');
    const name = search.trim();
    // A steady height, so that the search field stays put as the list narrows.
    const height = useWindowDimensions().height * 0.7;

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
        <View style={[styles.body, { height }]}>
            <SearchField label={t('library.exercises.search')} value={search} onChange={setSearch} />
            <SheetList
                data={found}
                style={styles.list}
                renderItem={({ item }) => (
                    <ExerciseRow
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
        </View>
    );
};

const useStyles = themedStyles(({ size, space }) => ({
    body: {
        flexShrink: 1,
        width: '100%',
        maxWidth: size.content,
        alignSelf: 'center',
        paddingHorizontal: space.lg,
        gap: space.xs,
    },
    list: { flex: 1 },
}));

export default PickerList;
