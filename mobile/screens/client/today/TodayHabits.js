import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import { Column, Inline } from '../../../components/layout';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import Touchable from '../../../components/Touchable';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { useHabits } from '../../../src/queries/habits';
import { themedStyles } from '../../../src/theme';
import Flame from '../../common/habits/Flame';
import HabitDayRow from '../../common/habits/HabitDayRow';
import useBadgeCheer from '../../common/habits/useBadgeCheer';

const DueHabit = memo(function DueHabit({ habit, today }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { title, streak, clientId, id: habitId } = habit;

    return (
        <Inline wrap gap="xs">
            <Column style={styles.tick}>
                <HabitDayRow habit={habit} date={today} today={today} title={title} />
            </Column>
            <Touchable
                label={t(streak > 0 ? 'habits.openWithStreak' : 'habits.open', {
                    title,
                    streak: t('habits.streak', { count: streak }),
                })}
                onPress={() => navigation.navigate('Habit', { clientId, habitId })}
                style={styles.opener}
            >
                <Flame streak={streak} />
                <Icon name="chevron-forward" size={20} tone="soft" />
            </Touchable>
        </Inline>
    );
});

const TodayHabits = () => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const clientId = useMe().id;
    const today = useToday(clientId);
    const habits = useHabits(clientId);
    useBadgeCheer(habits);

    // The workout card above says when the day is loading or has failed to.
    if (habits.isLoading || habits.error) {
        return null;
    }

    const due = habits.items.filter(habit => habit.isDueToday);
    if (due.length === 0) {
        const [words, route] =
            habits.items.length > 0 ? ['noneToday', 'ClientHabits'] : ['start', 'HabitEditor'];
        return (
            <Section title={t('habits.title')}>
                <RowGroup>
                    <Row
                        title={t(`habits.${words}.title`)}
                        detail={t(`habits.${words}.detail`)}
                        icon="flame-outline"
                        iconTone="warning"
                        onPress={() => navigation.navigate(route, { clientId })}
                    />
                </RowGroup>
            </Section>
        );
    }

    const done = due.filter(habit => habit.isDoneToday).length;
    return (
        <Section title={t('habits.title')} note={t('habits.doneCount', { done, total: due.length })}>
            <RowGroup>
                {due.map(habit => (
                    <DueHabit key={habit.id} habit={habit} today={today} />
                ))}
                <Button
                    variant="plain"
                    label={t('habits.all')}
                    onPress={() => navigation.navigate('ClientHabits', { clientId })}
                />
            </RowGroup>
        </Section>
    );
};

const useStyles = themedStyles(({ scale, size, space }) => ({
    tick: { flexGrow: 1, flexShrink: 1, flexBasis: 140 * scale },
    opener: {
        minWidth: size.target,
        minHeight: size.target,
        marginLeft: 'auto',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: space.sm,
    },
}));

export default TodayHabits;
