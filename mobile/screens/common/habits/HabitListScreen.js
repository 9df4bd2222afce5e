import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Loadable from '../../../components/Loadable';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import { useHabits } from '../../../src/queries/habits';
import Flame from './Flame';
import { describeSchedule } from './wording';

const HabitListScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { clientId } = route.params;
    const habits = useHabits(clientId);
    const [current, retired] = [true, false].map(active =>
        habits.items.filter(habit => habit.active === active),
    );
    const add = { label: t('habits.add'), onPress: () => navigation.navigate('HabitEditor', { clientId }) };

    const rowOf = habit => (
        <Row
            key={habit.id}
            title={habit.title}
            detail={describeSchedule(habit)}
            trailing={habit.active ? <Flame streak={habit.streak} /> : null}
            onPress={() => navigation.navigate('Habit', { clientId, habitId: habit.id })}
        />
    );

    return (
        <Screen
            clientId={clientId}
            title={t('habits.title')}
            action={<IconButton variant="filled" icon="add" {...add} />}
        >
            <ScrollBody onRefresh={habits.refetch}>
                <Loadable of={habits}>
                    {current.length > 0 ? (
                        <RowGroup>{current.map(rowOf)}</RowGroup>
                    ) : (
                        <EmptyState
                            icon="flame-outline"
                            title={t('habits.empty.title')}
                            message={t('habits.empty.message')}
                            action={add}
                        />
                    )}
                    {retired.length > 0 ? (
                        <Section title={t('habits.retired')}>
                            <RowGroup>{retired.map(rowOf)}</RowGroup>
                        </Section>
                    ) : null}
                </Loadable>
            </ScrollBody>
        </Screen>
    );
};

export default HabitListScreen;
