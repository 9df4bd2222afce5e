import { useTranslation } from 'react-i18next';

import ExerciseThumbnail from '../../../../components/exercise/ExerciseThumbnail';
import Row from '../../../../components/Row';
import { useTheme } from '../../../../src/theme';

/** With large text a `mark` takes the thumbnail's place. */
const ExerciseRow = ({ exercise, mark, ...props }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const facts = [
        `type.${exercise.type}`,
        `loadKind.${exercise.loadKind}`,
        exercise.videoPath && 'hasVideo',
    ];

    return (
        <Row
            title={exercise.name}
            detail={facts
                .filter(Boolean)
                .map(fact => t(`library.exercise.${fact}`))
                .join(' · ')}
            leading={isCramped ? mark : <ExerciseThumbnail exercise={exercise} />}
            trailing={isCramped ? null : mark}
            {...props}
        />
    );
};

export default ExerciseRow;
