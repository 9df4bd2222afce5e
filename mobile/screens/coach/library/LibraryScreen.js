import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchField from '../../../components/form/SearchField';
import IconButton from '../../../components/IconButton';
import { PinnedHeader } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Segments from '../../../components/Segments';
import { newId } from '../../../src/ids';
import ExerciseList from './exercises/ExerciseList';
import PlanList from './plans/PlanList';

const LISTS = { exercises: ExerciseList, plans: PlanList };

const LibraryScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const segment = route.params?.segment ?? 'exercises';
    const List = LISTS[segment];

    const add = () =>
        segment === 'plans'
            ? navigation.navigate('PlanBuilder', { planId: newId() })
            : navigation.navigate('LibraryExercise', { exerciseId: newId(), name: search.trim() });

    const show = chosen => {
        setSearch('');
        navigation.setParams({ segment: chosen });
    };

    return (
        <Screen
            title={t('common.tab.Library')}
            action={
                <IconButton variant="filled" icon="add" label={t(`library.${segment}.add`)} onPress={add} />
            }
        >
            <PinnedHeader>
                <Segments
                    label={t('common.tab.Library')}
                    options={Object.keys(LISTS).map(value => ({ value, label: t(`library.${value}.title`) }))}
                    value={segment}
                    onChange={show}
                />
                <SearchField label={t(`library.${segment}.search`)} value={search} onChange={setSearch} />
            </PinnedHeader>
            <List search={search.trim()} onAdd={add} />
        </Screen>
    );
};

export default LibraryScreen;
