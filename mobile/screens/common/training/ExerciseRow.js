import ExerciseThumbnail from '../../../components/exercise/ExerciseThumbnail';
import Row from '../../../components/Row';
import { useTheme } from '../../../src/theme';
import { nameExercise } from './wording';

/** A Row named and pictured for its exercise. With large text the words need the picture's room. */
const ExerciseRow = ({ exercise, ...props }) => {
    const { isCramped } = useTheme();
    const picture = exercise && !isCramped ? <ExerciseThumbnail exercise={exercise} size={52} /> : null;
    return <Row leading={picture} title={nameExercise(exercise)} {...props} />;
};

export default ExerciseRow;
