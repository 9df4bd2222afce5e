import { useTranslation } from 'react-i18next';

import { showProblem } from '../banners';
import { useOpenWorkout } from '../queries/openWorkout';
import { useAccountActions } from '../queries/profile';
import { useUnsentWrites } from '../queries/writes';
import { useConfirm } from './useConfirm';

/** Asks first, naming whatever exists only on this phone and would go with it. */
const useSignOut = () => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const { signOut } = useAccountActions();
    const count = useUnsentWrites().length;
    const { workout } = useOpenWorkout();

    return async () => {
        const losses = [
            count > 0 && t('settings.signOut.unsent', { count }),
            workout && t('settings.signOut.openWorkout'),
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
