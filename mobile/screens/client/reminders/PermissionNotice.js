import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { showProblem } from '../../../src/banners';
import { useServices } from '../../../src/context/ServicesContext';
import { useAskForNotifications, useNotificationPermission } from '../../../src/queries/reminders';

/** Says so while reminders cannot reach her, with the shortest way to let them. */
const PermissionNotice = () => {
    const { t } = useTranslation();
    const { openSystemSettings } = useServices();
    const permission = useNotificationPermission();
    const ask = useAskForNotifications();
    if (!permission || permission.granted) {
        return null;
    }
    const [state, tone, allow] = permission.canAsk
        ? ['unasked', 'primary', ask]
        : ['denied', 'warning', openSystemSettings];
    return (
        <Notice
            tone={tone}
            icon="notifications-off-outline"
            message={t(`reminders.notice.${state}.message`)}
            action={{
                label: t(`reminders.notice.${state}.action`),
                onPress: () => allow().catch(showProblem),
            }}
        />
    );
};

export default PermissionNotice;
