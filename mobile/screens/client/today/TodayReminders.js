import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { formatTime } from '../../../src/i18n/dates';
import { useNotificationPermission, useTodaysReminders } from '../../../src/queries/reminders';

const TodayReminders = () => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const permission = useNotificationPermission();
    const reminders = useTodaysReminders();
    if (!permission || reminders.length === 0) {
        return null;
    }
    const look = permission.granted
        ? { icon: 'alarm-outline' }
        : { icon: 'notifications-off-outline', tone: 'soft' };
    return (
        <Section
            title={t('reminders.title')}
            action={{
                label: t('reminders.change'),
                spokenLabel: t('reminders.changeSpoken'),
                onPress: () => navigation.navigate('Reminders'),
            }}
        >
            <RowGroup role="list" aria-label={t('reminders.today')}>
                {reminders.map(({ id, kind, title, time }) => (
                    <Row
                        accessible
                        key={id}
                        role="listitem"
                        title={title}
                        detail={t(`reminders.kind.${kind}`)}
                        trailing={<Pill label={formatTime(time)} {...look} />}
                    />
                ))}
            </RowGroup>
        </Section>
    );
};

export default TodayReminders;
