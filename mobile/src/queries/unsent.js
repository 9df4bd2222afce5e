import { useAccount } from '../context/AccountContext';
import { recordsKey } from '../offline/resources';

/** The record that a write is about, as far as this phone knows it: a deletion carries no fields. */
export const useRecordOf = () => {
    const { cache } = useAccount();

    return ({ clientId, resource, recordId, fields }) => ({
        ...cache.recordsUnder(recordsKey(clientId, resource)).find(record => record.id === recordId),
        ...fields,
    });
};

export const useUnsentActions = () => {
    const { outbox, sendNow } = useAccount();
    return {
        sendNow,
        retry: write => outbox.amend(write, { refusal: undefined }).then(sendNow),
        discard: outbox.remove,
    };
};
