import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../../src/i18n/details';
import { useTheme } from '../../../../src/theme';
import ExerciseRow from '../../../common/training/ExerciseRow';

/** An exercise and how it is measured. Its `mark` follows it, or with large text takes the picture's place. */
const LibraryRow = ({ exercise, mark, ...props }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();

    return (
        <ExerciseRow
            exercise={exercise}
            detail={joinDetails(
                t(`library.exercise.type.${exercise.type}`),
                t(`library.exercise.loadKind.${exercise.loadKind}`),
                exercise.videoPath && t('library.exercise.hasVideo'),
            )}
            {...(isCramped ? { leading: mark } : { trailing: mark })}
            {...props}
        />
    );
};

export default LibraryRow;
