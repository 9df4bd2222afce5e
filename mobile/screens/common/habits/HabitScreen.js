import { addDays, eachDay } from '@damson/domain/dates';
import { isScheduledOn } from '@damson/domain/habits';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { Column, Inline } from '../../../components/layout';
import Loadable from '../../../components/Loadable';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import StatTile from '../../../components/StatTile';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { nameDay } from '../../../src/i18n/dates';
import { useHabits } from '../../../src/queries/habits';
import HabitCalendar from './HabitCalendar';
import HabitDayRow from './HabitDayRow';
import RetireControls from './RetireControls';
import { describeSchedule } from './wording';

const HabitDetails = ({ habit }) => {
    const { t } = useTranslation();
    const today = useToday(habit.clientId);
    const canFillIn = useMe().id === habit.clientId && habit.active;
    const lastWeek = eachDay(addDays(today, -6), today)
        .filter(day => isScheduledOn(habit, day))
        .reverse();

    return (
        <>
            <Column gap="xs">
                <Text role="heading" variant="title">
                    {habit.title}
                </Text>
                <Text tone="soft">{habit.active ? describeSchedule(habit) : t('habits.retiredNote')}</Text>
            </Column>
            <Inline wrap align="stretch" gap="md">
                {habit.active ? (
                    <StatTile
                        value={t('habits.days', { count: habit.streak })}
                        label={t('habits.currentStreak')}
                    />
                ) : null}
                <StatTile
                    value={t('habits.days', { count: habit.longestStreak })}
                    label={t('habits.longestStreak')}
                />
            </Inline>
            <HabitCalendar habit={habit} today={today} />
            {canFillIn ? (
                <Section title={t('habits.lastSevenDays')}>
                    <RowGroup>
                        {lastWeek.map(day => (
                            <HabitDayRow
                                key={day}
                                habit={habit}
                                date={day}
                                today={today}
                                title={nameDay(day, today)}
                            />
                        ))}
                    </RowGroup>
                </Section>
            ) : null}
            <RetireControls habit={habit} />
        </>
    );
};

const HabitScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const habits = useHabits(route.params.clientId);
    const habit = habits.items.find(({ id }) => id === route.params.habitId);
    const edit = (
        <Button
            variant="plain"
            label={t('common.edit')}
            onPress={() => navigation.navigate('HabitEditor', route.params)}
        />
    );

    return (
        <Screen clientId={route.params.clientId} title={t('habits.one')} action={habit ? edit : null}>
            <ScrollBody>
                <Loadable of={habits}>
                    {habit ? (
                        <HabitDetails habit={habit} />
                    ) : (
                        <EmptyState
                            icon="flame-outline"
                            title={t('habits.gone.title')}
                            message={t('habits.gone.message')}
                        />
                    )}
                </Loadable>
            </ScrollBody>
        </Screen>
    );
};

export default HabitScreen;
