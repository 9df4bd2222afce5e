import { ActivityIndicator } from 'react-native';

import Row from '../../../components/Row';
import { showProblem } from '../../../src/banners';
import useTask from '../../../src/hooks/useTask';
import { useTheme } from '../../../src/theme';

/** A row that does `work` in place, and shows that it is under way. */
const TaskRow = ({ work, ...row }) => {
    const { colors } = useTheme();
    const { run, isRunning } = useTask(() => work().catch(showProblem));

    return (
        <Row
            aria-busy={isRunning}
            chevron={false}
            trailing={isRunning ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
            onPress={run}
            {...row}
        />
    );
};

export default TaskRow;
