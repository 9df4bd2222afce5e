import { useMe } from '../../../src/context/MeContext';
import { useNotificationPermission, useTodaysReminders } from '../../../src/queries/reminders';
import PermissionNotice from '../reminders/PermissionNotice';

/** After "Not now" it waits for a day with a reminder, and with every time cleared it leaves her in peace. */
const NotificationsNotice = () => {
    const permission = useNotificationPermission();
    const hasUsualTime = Boolean(useMe().workoutReminderTime);
    const hasReminders = useTodaysReminders().length > 0;
    return hasReminders || (hasUsualTime && !permission?.canAsk) ? <PermissionNotice /> : null;
};

export default NotificationsNotice;
