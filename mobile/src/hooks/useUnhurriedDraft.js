import { startTransition, useEffect, useState } from 'react';

import { useAccount } from '../context/AccountContext';

const whole = draft => draft;

/**
 * A draft, or what a stable `select` picks from it. It follows a change a moment later, so that the tap that
 * made the change need not wait for this render.
 */
const useUnhurriedDraft = (name, select = whole) => {
    const { drafts } = useAccount();
    const [picked, setPicked] = useState(select(drafts.get()[name] ?? null));

    useEffect(() => {
        const follow = () => startTransition(() => setPicked(select(drafts.get()[name] ?? null)));
        follow();
        return drafts.subscribe(follow);
    }, [drafts, name, select]);

    return picked;
};

export default useUnhurriedDraft;
