import { startTransition, useEffect, useState } from 'react';

import { useAccount } from '../context/AccountContext';

/** A draft, for what may follow a moment later, so that the tap that changed it need not wait for this render. */
const useUnhurriedDraft = name => {
    const { drafts } = useAccount();
    const [draft, setDraft] = useState(drafts.get()[name]);

    useEffect(() => {
        const follow = () => startTransition(() => setDraft(drafts.get()[name]));
        follow();
        return drafts.subscribe(follow);
    }, [drafts, name]);

    return draft ?? null;
};

export default useUnhurriedDraft;
