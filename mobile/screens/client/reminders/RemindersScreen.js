import { useTranslation } from 'react-i18next';

import Loadable from '../../../components/Loadable';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import { useHabitActions, useHabits } from '../../../src/queries/habits';
import { useUpdateProfile } from '../../../src/queries/profile';
import { describeSchedule } from '../../common/habits/wording';
import PermissionNotice from './PermissionNotice';
import TimeRow from './TimeRow';

const RemindersScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { id: clientId, workoutReminderTime } = useMe();
    const updateProfile = useUpdateProfile();
    const habits = useHabits(clientId);
    const { save } = useHabitActions(clientId);
    const active = habits.items.filter(habit => habit.active);

    return (
        <Screen title={t('reminders.title')}>
            <ScrollBody>
                <PermissionNotice />
                <Text tone="soft">{t('reminders.lead')}</Text>
                <Section title={t('reminders.workouts')}>
                    <RowGroup>
                        <TimeRow
                            title={t('reminders.usualTime')}
                            time={workoutReminderTime}
                            onSave={time => updateProfile({ workoutReminderTime: time })}
                        />
                    </RowGroup>
                    <Text variant="detail" tone="soft">
                        {t('reminders.usualTimeHint')}
                    </Text>
                </Section>
                <Section title={t('habits.title')}>
                    <Loadable of={habits}>
                        {active.length > 0 ? (
                            <RowGroup>
                                {active.map(habit => (
                                    <TimeRow
                                        key={habit.id}
                                        title={habit.title}
                                        detail={describeSchedule(habit)}
                                        time={habit.reminderTime}
                                        onSave={reminderTime => save({ ...habit, reminderTime })}
                                    />
                                ))}
                            </RowGroup>
                        ) : (
                            <RowGroup>
                                <Row
                                    icon="flame-outline"
                                    title={t('habits.start.title')}
                                    detail={t('reminders.noHabits')}
                                    onPress={() => navigation.navigate('HabitEditor', { clientId })}
                                />
                            </RowGroup>
                        )}
                    </Loadable>
                </Section>
            </ScrollBody>
        </Screen>
    );
};

export default RemindersScreen;
