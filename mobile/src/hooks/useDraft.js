import { useCallback } from 'react';

import { showProblem } from '../banners';
import { useAccount } from '../context/AccountContext';
import useObservable from './useObservable';

/** Like `useState`, but kept through restarts until she signs out. Null when there is no draft. */
const useDraft = name => {
    const { drafts } = useAccount();

    const save = useCallback(
        next =>
            drafts
                .save(name, typeof next === 'function' ? next(drafts.get()[name] ?? null) : next)
                .catch(showProblem),
        [drafts, name],
    );

    return [useObservable(drafts, all => all[name] ?? null), save];
};

export default useDraft;
