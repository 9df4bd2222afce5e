import { useTranslation } from 'react-i18next';

import { showProblem } from '../banners';
import { useMessageDraftCount } from '../queries/messageDrafts';
import { useOpenWorkout } from '../queries/openWorkout';
import { usePlanDrafts } from '../queries/planDrafts';
import { useAccountActions } from '../queries/profile';
import { useHasUnsavedFromWatch } from '../queries/watch';
import { useUnsentWrites } from '../queries/writes';
import { useConfirm } from './useConfirm';
import useLatest from './useLatest';

/** Gives a function that counts, by kind, what exists only on this phone at the time of the call. */
const useCountLosses = () => {
    const hasUnsavedFromWatch = useHasUnsavedFromWatch();
    const counts = useLatest({
        unsent: useUnsentWrites().length,
        openWorkout: useOpenWorkout().workout ? 1 : 0,
        planDrafts: usePlanDrafts().length,
        messageDrafts: useMessageDraftCount(),
    });

    return async () => {
        const watch = (await hasUnsavedFromWatch()) ? 1 : 0;
        return { ...counts.current, watch };
    };
};

/** Asks first, naming whatever would be lost. It asks again if more came meanwhile, as from her watch. */
const useSignOut = () => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const { signOut } = useAccountActions();
    const countLosses = useCountLosses();

    const askAbout = losses => {
        const warnings = Object.entries(losses)
            .filter(([, count]) => count > 0)
            .map(([kind, count]) => t(`settings.signOut.${kind}`, { count }));
        const destructive = warnings.length > 0;
        return confirm({
            title: t('settings.signOut.title'),
            message: destructive ? warnings.join(' ') : t('settings.signOut.safe'),
            confirmLabel: t(destructive ? 'settings.signOut.anyway' : 'settings.signOut.action'),
            destructive,
        });
    };

    const accepts = async losses => {
        if (!(await askAbout(losses))) {
            return false;
        }
        const now = await countLosses();
        return Object.keys(now).every(kind => now[kind] <= losses[kind]) || accepts(now);
    };

    return async () => {
        if (await accepts(await countLosses())) {
            await signOut().catch(showProblem);
        }
    };
};

export default useSignOut;
