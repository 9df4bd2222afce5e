import { useNavigation } from '@react-navigation/native';

import Medal from '../../../components/Medal';
import Row from '../../../components/Row';
import useUnits from '../../../src/hooks/useUnits';
import { useTheme } from '../../../src/theme';
import { describeBest } from '../training/wording';
import useEarnedDay from './useEarnedDay';

/** Opens the workout that earned it. */
const BestBadgeRow = ({ badge }) => {
    const navigation = useNavigation();
    const units = useUnits();
    const { isCramped } = useTheme();
    const earnedOn = useEarnedDay(badge);
    const { exerciseName, bests, logId } = badge.detail;

    return (
        <Row
            leading={isCramped ? null : <Medal kind="personal_best" size={52} />}
            title={exerciseName}
            detail={[...bests.map(best => describeBest(best, units)), earnedOn].join('\n')}
            onPress={() => navigation.navigate('WorkoutLog', { clientId: badge.clientId, logId })}
        />
    );
};

export default BestBadgeRow;
