import { useConfirm } from '../src/hooks/useConfirm';
import useTask from '../src/hooks/useTask';
import Button from './Button';
import Notice from './Notice';

/** Runs a `useTask`, once she has said yes to any `question`. Its last failure shows above it. */
const TaskButton = ({ task, question, ...button }) => {
    const confirm = useConfirm();
    const asking = useTask(async () => (await confirm(question)) && task.run());

    return (
        <>
            <Notice message={task.problem} />
            <Button busy={task.isRunning} onPress={question ? asking.run : task.run} {...button} />
        </>
    );
};

export default TaskButton;
