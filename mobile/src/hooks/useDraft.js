import { useCallback } from 'react';

import { showProblem } from '../banners';
import { useAccount } from '../context/AccountContext';
import useObservable from './useObservable';

export const useSaveDraft = name => {
    const { drafts } = useAccount();
    return useCallback(
        next =>
            drafts
                .save(name, typeof next === 'function' ? next(drafts.get()[name] ?? null) : next)
                .catch(showProblem),
        [drafts, name],
    );
};

/** Like `useState`, but kept through restarts until she signs out. Null when there is no draft. */
const useDraft = name => [useObservable(useAccount().drafts, all => all[name] ?? null), useSaveDraft(name)];

export default useDraft;
