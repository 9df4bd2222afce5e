import { matchesSearch } from '@damson/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import Pill from '../../../../components/Pill';
import { RowSlice } from '../../../../components/RowGroup';
import { ListBody } from '../../../../components/screen/bodies';
import { useLibraryExercises } from '../../../../src/queries/exercises';
import NothingFound from '../NothingFound';
import LibraryRow from './LibraryRow';

const ExerciseList = ({ search, onAdd }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const library = useLibraryExercises();
    const [showsArchived, setShowsArchived] = useState(false);

    const found = library.data?.filter(exercise => matchesSearch(exercise.name, search)) ?? [];
    const archived = found.filter(exercise => exercise.archived);
    // A search looks in the archive too, so that she does not make an exercise twice.
    const rows = [
        ...found.filter(exercise => !exercise.archived),
        ...(showsArchived || search ? archived : []),
    ];

    return (
        <ListBody
            joined
            data={rows}
            onRefresh={library.refetch}
            keyboardDismissMode="on-drag"
            renderItem={({ item, index }) => (
                <RowSlice isFirst={index === 0} isLast={index === rows.length - 1}>
                    <LibraryRow
                        exercise={item}
                        trailing={
                            item.archived ? <Pill tone="soft" label={t('library.exercise.archived')} /> : null
                        }
                        onPress={() => navigation.navigate('LibraryExercise', { exerciseId: item.id })}
                    />
                </RowSlice>
            )}
            ListEmptyComponent={
                <NothingFound
                    shelf="exercises"
                    query={library}
                    icon="barbell-outline"
                    search={search}
                    onAdd={onAdd}
                />
            }
            ListFooterComponent={
                archived.length > 0 && !search ? (
                    <Button
                        variant="plain"
                        icon="archive-outline"
                        label={t(`library.exercises.${showsArchived ? 'hideArchived' : 'showArchived'}`, {
                            count: archived.length,
                        })}
                        onPress={() => setShowsArchived(!showsArchived)}
                    />
                ) : null
            }
        />
    );
};

export default ExerciseList;
