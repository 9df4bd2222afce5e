import { showProblem } from '../banners';
import { useAccount } from '../context/AccountContext';
import useDraft from '../hooks/useDraft';
import useObservable from '../hooks/useObservable';
import { usePlans } from './plans';

const PREFIX = 'plan-';

const BLANK = { title: '', weeks: 4, workouts: [] };

export const usePlanDrafts = () =>
    Object.entries(useObservable(useAccount().drafts))
        .filter(([name, draft]) => name.startsWith(PREFIX) && draft)
        .map(([, draft]) => draft);

export const useAddPlanDraft = () => {
    const { drafts } = useAccount();
    return plan => drafts.save(PREFIX + plan.id, plan).catch(showProblem);
};

/**
 * The `plan` as she is editing it: her draft, else the `saved` one, else a blank. The first `change(edit)`
 * starts a draft, which holds the whole plan and so opens without a connection.
 */
export const usePlanDraft = id => {
    const plans = usePlans();
    const [draft, setDraft] = useDraft(PREFIX + id);
    const saved = plans.data?.find(plan => plan.id === id);
    const start = saved ?? { ...BLANK, id };

    return {
        plan: draft ?? start,
        saved,
        hasDraft: draft !== null,
        change: edit => setDraft(latest => edit(latest ?? start)),
        // Whatever she changed while this one was being saved stays a draft.
        discard: () => setDraft(latest => (latest === draft ? null : latest)),
    };
};
