import { useTranslation } from 'react-i18next';

import ExerciseThumbnail from '../../../../components/exercise/ExerciseThumbnail';
import Row from '../../../../components/Row';
import { useTheme } from '../../../../src/theme';

const ExerciseRow = ({ exercise, ...props }) => {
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
            leading={isCramped ? null : <ExerciseThumbnail exercise={exercise} />}
            {...props}
        />
    );
};

export default ExerciseRow;
