import { useTranslation } from 'react-i18next';

import TaskButton from '../../../../components/TaskButton';
import { showDone } from '../../../../src/banners';
import useTask from '../../../../src/hooks/useTask';
import { useExerciseWriter } from '../../../../src/queries/exercises';
import { usePlanDrafts } from '../../../../src/queries/planDrafts';

// The server knows nothing of her drafts, which could not be saved without the exercise.
const wayToRetire = ({ id, deletable }, drafts) => {
    const items = drafts.flatMap(plan => plan.workouts).flatMap(workout => workout.items);
    return deletable && items.every(item => item.exerciseId !== id) ? 'delete' : 'archive';
};

/** Deletes an exercise that was never used, archives one that was, and restores an archived one. */
const RetireButton = ({ exercise, onGone }) => {
    const { t } = useTranslation();
    const writer = useExerciseWriter();
    const drafts = usePlanDrafts();
    const { archived } = exercise;
    const action = archived ? 'restore' : wayToRetire(exercise, drafts);
    const { label, done, ...question } = t(`library.exercise.${action}`, { returnObjects: true });

    const task = useTask(async () => {
        await (action === 'delete'
            ? writer.remove(exercise.id)
            : writer.save({ ...exercise, archived: !archived }));
        if (!archived) {
            onGone();
        }
        showDone(done);
    });

    return archived ? (
        <TaskButton task={task} variant="tinted" label={label} />
    ) : (
        <TaskButton
            task={task}
            question={{ ...question, destructive: true }}
            variant="danger"
            label={label}
        />
    );
};

export default RetireButton;
