import { eachDay } from '@damson/domain/dates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { Inline } from '../../../components/layout';
import Text from '../../../components/Text';
import { formatDate } from '../../../src/i18n/dates';
import { themedStyles } from '../../../src/theme';
import { faces } from '../../../src/theme/tokens';
import { lookOf } from './stateLooks';
import { describeRange, nameWeek } from './wording';

const MAX_MARKS = 2;

// Seven columns cannot grow with her text. The rows beneath say the same in words, at her size.
const Day = ({ day, isToday, workouts }) => {
    const styles = useStyles();
    return (
        <View style={styles.day}>
            <Text allowFontScaling={false} tone="soft" style={faces.detail}>
                {formatDate(day, 'weekdayShort')[0]}
            </Text>
            <View style={[styles.date, isToday && styles.today]}>
                <Text allowFontScaling={false} tone={isToday ? 'onPrimary' : 'text'} style={faces.strong}>
                    {formatDate(day, 'dayOfMonth')}
                </Text>
            </View>
            <View style={styles.marks}>
                {workouts.slice(0, MAX_MARKS).map(workout => {
                    const { mark, tone } = lookOf(workout);
                    return <Icon key={workout.id} name={mark} size={14} tone={tone} />;
                })}
            </View>
        </View>
    );
};

/** An arrow is disabled when its handler is left out. */
const WeekStrip = ({ week, today, onEarlier, onLater }) => {
    const styles = useStyles();
    const { t } = useTranslation();

    return (
        <Card style={styles.card}>
            <Inline>
                <IconButton
                    icon="chevron-back"
                    label={t('schedule.week.earlier')}
                    disabled={!onEarlier}
                    onPress={onEarlier}
                />
                <Inline wrap accessible aria-live="polite" align="baseline" style={styles.title}>
                    <Text role="heading" variant="section">
                        {nameWeek(week)}
                    </Text>
                    <Text variant="detail" tone="soft" align="center">
                        {describeRange(week)}
                    </Text>
                </Inline>
                <IconButton
                    icon="chevron-forward"
                    label={t('schedule.week.later')}
                    disabled={!onLater}
                    onPress={onLater}
                />
            </Inline>
            <View aria-hidden style={styles.days}>
                {eachDay(week.from, week.to).map(day => (
                    <Day
                        key={day}
                        day={day}
                        isToday={day === today}
                        workouts={week.workouts.filter(({ date }) => date === day)}
                    />
                ))}
            </View>
        </Card>
    );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
    card: { padding: space.xs, paddingBottom: space.md, gap: 0 },
    title: { flex: 1, justifyContent: 'center', rowGap: 0 },
    days: { flexDirection: 'row', paddingHorizontal: space.xs },
    day: { flex: 1, alignItems: 'center', gap: 2 },
    date: {
        width: 38,
        height: 38,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
    today: { backgroundColor: colors.primary },
    marks: { height: 16, flexDirection: 'row', alignItems: 'center' },
}));

export default WeekStrip;
