import { useTranslation } from 'react-i18next';

import { showProblem } from '../banners';
import { useMessageDraftCount } from '../queries/messageDrafts';
import { useOpenWorkout } from '../queries/openWorkout';
import { usePlanDrafts } from '../queries/planDrafts';
import { useAccountActions } from '../queries/profile';
import { useHasUnsavedFromWatch } from '../queries/watch';
import { useUnsentWrites } from '../queries/writes';
import { useConfirm } from './useConfirm';

/** Asks first, naming whatever exists only on this phone and would go with it. */
const useSignOut = () => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const { signOut } = useAccountActions();
    const count = useUnsentWrites().length;
    const { workout } = useOpenWorkout();
    const planCount = usePlanDrafts().length;
    const messageCount = useMessageDraftCount();
    const hasUnsavedFromWatch = useHasUnsavedFromWatch();

    return async () => {
        const losses = [
            count > 0 && t('settings.signOut.unsent', { count }),
            workout && t('settings.signOut.openWorkout'),
            planCount > 0 && t('settings.signOut.planDrafts', { count: planCount }),
            messageCount > 0 && t('settings.signOut.messageDrafts', { count: messageCount }),
            (await hasUnsavedFromWatch()) && t('settings.signOut.watch'),
        ].filter(Boolean);
        const destructive = losses.length > 0;
        const isSure = await confirm({
            title: t('settings.signOut.title'),
            message: destructive ? losses.join(' ') : t('settings.signOut.safe'),
            confirmLabel: t(destructive ? 'settings.signOut.anyway' : 'settings.signOut.action'),
            destructive,
        });
        if (isSure) {
            await signOut().catch(showProblem);
        }
    };
};

export default useSignOut;
