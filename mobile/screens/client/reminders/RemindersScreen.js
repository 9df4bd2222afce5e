import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { TimeField } from '../../../components/form/pickerFields';
import Loadable from '../../../components/Loadable';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { showProblem } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import { useHabitActions, useHabits } from '../../../src/queries/habits';
import { useUpdateProfile } from '../../../src/queries/profile';
import { describeSchedule } from '../../common/habits/wording';
import SettingRow from '../../common/settings/SettingRow';
import PermissionNotice from './PermissionNotice';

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
                    <Card>
                        <TimeField
                            clearable
                            label={t('reminders.usualTime')}
                            hint={t('reminders.usualTimeHint')}
                            value={workoutReminderTime}
                            onChange={time => updateProfile({ workoutReminderTime: time }).catch(showProblem)}
                        />
                    </Card>
                </Section>
                <Section title={t('habits.title')}>
                    <Loadable of={habits}>
                        {active.length > 0 ? (
                            <Card>
                                {active.map(habit => (
                                    <TimeField
                                        clearable
                                        key={habit.id}
                                        label={habit.title}
                                        hint={describeSchedule(habit)}
                                        value={habit.reminderTime}
                                        onChange={reminderTime =>
                                            save({ ...habit, reminderTime }).catch(showProblem)
                                        }
                                    />
                                ))}
                            </Card>
                        ) : (
                            <RowGroup>
                                <SettingRow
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
