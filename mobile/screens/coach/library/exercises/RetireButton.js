import { useTranslation } from 'react-i18next';

import TaskButton from '../../../../components/TaskButton';
import { showDone } from '../../../../src/banners';
import useTask from '../../../../src/hooks/useTask';
import { useExerciseWriter } from '../../../../src/queries/exercises';

const wayToRetire = ({ deletable }) => (deletable ? 'delete' : 'archive');

/** Deletes an exercise that was never used, archives one that was, and restores an archived one. */
const RetireButton = ({ exercise, onGone }) => {
    const { t } = useTranslation();
    const writer = useExerciseWriter();
    const { archived } = exercise;
    const action = archived ? 'restore' : wayToRetire(exercise);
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
