import { reminderTimeOf } from '@damson/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import { Inline } from '../../../../components/layout';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { useMe } from '../../../../src/context/MeContext';
import { useServices } from '../../../../src/context/ServicesContext';
import { formatTime } from '../../../../src/i18n/dates';
import { themedStyles } from '../../../../src/theme';
import { describeSize } from '../../../common/schedule/wording';
import WorkoutMenuButton from '../../../common/schedule/WorkoutMenuButton';

const Reminder = ({ workout }) => {
    const { t } = useTranslation();
    const { push } = useServices();
    const time = reminderTimeOf(workout, useMe().workoutReminderTime);

    return push && time ? (
        <Inline
            accessible
            role="img"
            aria-label={t('schedule.today.reminder', { time: formatTime(time) })}
            gap="xs"
        >
            <Icon name="alarm-outline" size={18} tone="onPrimary" />
            <Text variant="label" tone="onPrimary">
                {formatTime(time)}
            </Text>
        </Inline>
    ) : null;
};

const DueCard = ({ workout, weeks, today }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();
    const open = start => navigation.navigate('WorkoutPlayer', { workoutId: workout.id, start });

    return (
        <Card variant="primary" style={styles.card}>
            <Inline gap="xs" style={styles.top}>
                <Inline spread wrap style={styles.facts}>
                    <Text variant="label" tone="onPrimary">
                        {t(weeks >= workout.week ? 'schedule.week.of' : 'schedule.week.numbered', {
                            number: workout.week,
                            weeks,
                        })}
                    </Text>
                    <Reminder workout={workout} />
                </Inline>
                <WorkoutMenuButton workout={workout} today={today} tone="onPrimary" />
            </Inline>
            <Touchable onPress={() => open(false)} style={styles.words}>
                <Text variant="title" tone="onPrimary">
                    {workout.title}
                </Text>
                <Text tone="onPrimary">{describeSize(workout)}</Text>
            </Touchable>
            <Button
                variant="inverse"
                icon="play"
                label={t('schedule.today.start')}
                onPress={() => open(true)}
            />
        </Card>
    );
};

const useStyles = themedStyles(({ space }) => ({
    card: { paddingTop: space.xs, gap: 0 },
    top: { marginRight: -space.md },
    facts: { flex: 1, paddingVertical: space.sm },
    words: { paddingBottom: space.lg, gap: 2 },
}));

export default DueCard;
