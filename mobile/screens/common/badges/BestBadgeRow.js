import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Medal from '../../../components/Medal';
import Row from '../../../components/Row';
import useUnits from '../../../src/hooks/useUnits';
import useEarnedDay from './useEarnedDay';

/** Opens the workout that earned it. */
const BestBadgeRow = ({ badge }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const units = useUnits();
    const earnedOn = useEarnedDay(badge);
    const { exerciseName, bests, logId } = badge.detail;

    const describe = ({ metric, value, previousValue }) => {
        const amount = figure => (metric === 'max_reps' ? figure : units.format(figure, 'mass'));
        return t(`badges.best.${metric}`, { value: amount(value), previous: amount(previousValue) });
    };

    return (
        <Row
            leading={<Medal kind="personal_best" size={52} />}
            title={exerciseName}
            detail={[...bests.map(describe), earnedOn].join('\n')}
            onPress={() => navigation.navigate('WorkoutLog', { clientId: badge.clientId, logId })}
        />
    );
};

export default BestBadgeRow;
