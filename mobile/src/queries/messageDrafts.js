import { useAccount } from '../context/AccountContext';
import useDraft from '../hooks/useDraft';
import useObservable from '../hooks/useObservable';

const PREFIX = 'message/';

/** Without an opening that Reply put there, and that she never wrote after. */
const herWordsIn = draft => (draft?.beforeOpening ?? draft?.text ?? '').trimEnd();

export const useMessageDraftCount = () =>
    useObservable(
        useAccount().drafts,
        drafts =>
            Object.keys(drafts).filter(name => name.startsWith(PREFIX) && herWordsIn(drafts[name])).length,
    );

/** What she has written in a thread and not yet sent. */
export const useMessageDraft = threadId => {
    const [draft, save] = useDraft(PREFIX + threadId);
    const text = draft?.text ?? '';

    return {
        text,
        setText: next => save(next ? { text: next } : null),

        /** Puts back a message that could not be queued, before whatever she has typed since. */
        restore: unsent => save(since => ({ text: [unsent, since?.text].filter(Boolean).join('\n') })),

        /** Her own words stay, and an unused opening gives way. */
        addOpening: opening => {
            const written = herWordsIn(draft);
            if (!text.includes(opening)) {
                save({ text: written ? `${written}\n${opening}` : opening, beforeOpening: written });
            }
        },
    };
};
