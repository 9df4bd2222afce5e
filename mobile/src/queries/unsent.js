import { useAccount } from '../context/AccountContext';
import { recordsKey } from '../offline/resources';

/** The record that a write is about, as far as this phone knows it: a deletion carries no fields. */
export const useRecordOf = () => {
    const { queryClient } = useAccount().cache;

    return ({ clientId, resource, recordId, fields }) => ({
        ...queryClient
            .getQueriesData({ queryKey: recordsKey(clientId, resource) })
            .flatMap(([, list]) => list?.pages?.flatMap(page => page.items) ?? [])
            .find(record => record.id === recordId),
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
