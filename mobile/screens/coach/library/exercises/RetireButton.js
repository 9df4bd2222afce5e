import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import Notice from '../../../../components/Notice';
import { showDone } from '../../../../src/banners';
import { useConfirm } from '../../../../src/hooks/useConfirm';
import useTask from '../../../../src/hooks/useTask';
import { useExerciseWriter } from '../../../../src/queries/exercises';

/** Deletes an exercise that was never used, archives one that was, and restores an archived one. */
const RetireButton = ({ exercise, onGone }) => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const writer = useExerciseWriter();
    const retirement = exercise.deletable ? 'delete' : 'archive';
    const { label, done, ...question } = t(`library.exercise.${exercise.archived ? 'restore' : retirement}`, {
        returnObjects: true,
    });

    const task = useTask(async () => {
        if (exercise.archived) {
            await writer.save({ ...exercise, archived: false });
            showDone(done);
        } else if (await confirm({ ...question, destructive: true })) {
            await (exercise.deletable
                ? writer.remove(exercise.id)
                : writer.save({ ...exercise, archived: true }));
            onGone();
            showDone(done);
        }
    });

    return (
        <>
            <Notice message={task.problem} />
            <Button
                variant={exercise.archived ? 'tinted' : 'danger'}
                label={label}
                busy={task.isRunning}
                onPress={task.run}
            />
        </>
    );
};

export default RetireButton;
