import { addDays, addMonths, eachDay, mondayOf, WEEKDAYS } from '@damson/domain/dates';
import { groupBy } from '@damson/domain/lists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as FixedText, View } from 'react-native';

import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { Inline } from '../../../components/layout';
import Text from '../../../components/Text';
import { formatDate, nameWeekday } from '../../../src/i18n/dates';
import { useHabitEntries } from '../../../src/queries/habits';
import { themedStyles } from '../../../src/theme';
import { stateOn } from './wording';

const firstOfMonth = day => `${day.slice(0, 7)}-01`;

// Seven columns leave no room for larger type; each day's spoken label and the list beneath make up for it.
const Cell = ({ text, state = 'off', label }) => {
    const styles = useStyles();
    const spoken = label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };

    return (
        <View style={styles.cell} {...spoken}>
            <View style={[styles.disc, styles[state]]}>
                <FixedText
                    maxFontSizeMultiplier={1.3}
                    style={[styles.number, state === 'done' && styles.doneNumber]}
                >
                    {text}
                </FixedText>
            </View>
        </View>
    );
};

const HabitCalendar = ({ habit, today }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const [first, setFirst] = useState(firstOfMonth(today));
    const last = addDays(addMonths(first, 1), -1);
    const month = useHabitEntries(habit, first, last);
    const valueByDay = new Map([...month.items.map(entry => [entry.date, entry.value]), ...habit.valueByDay]);
    const weeks = groupBy(eachDay(mondayOf(first), addDays(mondayOf(last), 6)), mondayOf);
    const earliest = [habit.startDate, ...valueByDay.keys()].sort()[0];

    // Until the month has loaded, only the days that the phone always holds can be called missed.
    const isKnown = day =>
        !(month.isLoading || month.error) || valueByDay.has(day) || day > (habit.settledThrough ?? '');

    const cellOf = day => {
        if (day < first || day > last) {
            return <Cell key={day} />;
        }
        const state =
            day <= today && isKnown(day) ? stateOn(habit, day, valueByDay.get(day) ?? 0, today) : undefined;
        const label =
            state &&
            t('habits.dayState', { day: formatDate(day, 'long'), state: t(`habits.state.${state}`) });
        return <Cell key={day} text={formatDate(day, 'dayOfMonth')} state={state} label={label} />;
    };

    return (
        <Card style={styles.card}>
            <Inline spread>
                <IconButton
                    icon="chevron-back"
                    label={t('habits.earlierMonth')}
                    disabled={first <= earliest}
                    onPress={() => setFirst(addMonths(first, -1))}
                />
                <Text variant="section" align="center">
                    {formatDate(first, 'monthAndYear')}
                </Text>
                <IconButton
                    icon="chevron-forward"
                    label={t('habits.laterMonth')}
                    disabled={last >= today}
                    onPress={() => setFirst(addMonths(first, 1))}
                />
            </Inline>
            <View style={styles.week}>
                {WEEKDAYS.map(weekday => (
                    <Cell key={weekday} text={nameWeekday(weekday)[0]} />
                ))}
            </View>
            {[...weeks].map(([monday, days]) => (
                <View key={monday} style={styles.week}>
                    {days.map(cellOf)}
                </View>
            ))}
            {month.error && !isKnown(first) ? (
                <Text variant="detail" tone="soft" align="center">
                    {t('habits.calendarOffline')}
                </Text>
            ) : null}
        </Card>
    );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
    card: { padding: space.sm, paddingBottom: space.md, gap: space.xs },
    week: { flexDirection: 'row' },
    cell: { flex: 1, alignItems: 'center' },
    disc: {
        width: 36,
        height: 36,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
    done: { backgroundColor: colors.success },
    missed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
    open: { borderWidth: 2, borderColor: colors.primary },
    number: { fontSize: 15, fontWeight: '500', color: colors.soft },
    doneNumber: { fontWeight: '700', color: colors.card },
}));

export default HabitCalendar;
