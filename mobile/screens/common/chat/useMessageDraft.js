import useDraft from '../../../src/hooks/useDraft';

/** What she has written in a thread and not yet sent. */
const useMessageDraft = threadId => {
    const [draft, save] = useDraft(`message/${threadId}`);
    const text = draft?.text ?? '';

    return {
        text,
        setText: next => save(next ? { text: next } : null),

        /** Puts back a message that could not be queued, before whatever she has typed since. */
        restore: unsent => save(since => ({ text: [unsent, since?.text].filter(Boolean).join('\n') })),

        /** Her own words stay. An earlier opening that she never wrote after gives way. */
        addOpening: opening => {
            const written = (draft?.beforeOpening ?? text).trimEnd();
            if (!text.includes(opening)) {
                save({ text: written ? `${written}\n${opening}` : opening, beforeOpening: written });
            }
        },
    };
};

export default useMessageDraft;
