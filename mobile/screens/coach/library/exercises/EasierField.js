import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import FieldFrame from '../../../../components/form/FieldFrame';
import IconButton from '../../../../components/IconButton';
import RowGroup from '../../../../components/RowGroup';
import RowWithButton from '../../../../components/RowWithButton';
import { useLibraryExercises } from '../../../../src/queries/exercises';
import ExercisePicker from './ExercisePicker';
import LibraryRow from './LibraryRow';

const EasierField = ({ exerciseId, value, error, onChange }) => {
    const { t } = useTranslation();
    const easier = useLibraryExercises().byId.get(value);
    const [isPicking, setIsPicking] = useState(false);
    const label = t('library.exercise.easier');
    const clear = (
        <IconButton
            icon="close-circle"
            tone="soft"
            label={t('common.clear', { name: label })}
            onPress={() => onChange(null)}
        />
    );

    return (
        <FieldFrame label={label} hint={t('library.exercise.easierHint')} error={error}>
            {easier ? (
                <RowGroup>
                    <RowWithButton button={clear}>
                        <LibraryRow exercise={easier} chevron={false} onPress={() => setIsPicking(true)} />
                    </RowWithButton>
                </RowGroup>
            ) : (
                <Button
                    variant="tinted"
                    label={t('library.exercise.chooseEasier')}
                    onPress={() => setIsPicking(true)}
                />
            )}
            {isPicking ? (
                <ExercisePicker
                    title={label}
                    exceptId={exerciseId}
                    onPick={([picked]) => onChange(picked.id)}
                    onClose={() => setIsPicking(false)}
                />
            ) : null}
        </FieldFrame>
    );
};

export default EasierField;
