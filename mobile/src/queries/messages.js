import { sortBy } from '@damson/domain/lists';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount, useRealtime } from '../context/AccountContext';
import { newId } from '../ids';
import { overlay } from '../offline/writes';
import { fromPages } from '../realtime/heldMessages';
import { useAttachImage } from './media';
import { usePendingWrites, useQueuedWriter } from './writes';

const resource = 'messages';

export const localStateOf = ({ sentAt, pending }) => {
    if (sentAt) {
        return 'sent';
    }
    return pending.refusal ? 'failed' : 'queued';
};

const newestFirst = messages =>
    sortBy(
        messages,
        message => !message.sentAt,
        message => message.sentAt ?? message.pending.order,
    ).reverse();

/** The messages of a thread `{ id, coachId }`, newest first, with her unsent ones as the newest of all. */
export const useMessages = thread => {
    const { heldMessages } = useRealtime();
    const writes = usePendingWrites(thread.id, resource);
    const { data, error, refetch } = useQuery({ ...heldMessages.queryOptions(thread), select: fromPages });
    const older = useMutation({ mutationFn: () => heldMessages.loadOlder(thread) });

    const items = useMemo(() => newestFirst(overlay(data?.messages ?? [], writes)), [data, writes]);

    return {
        items,
        isLoading: !data && !error,
        error: data ? null : error,
        refetch,
        older: {
            exist: Boolean(data?.hasOlder),
            isLoading: older.isPending,
            error: older.error,
            load: () => data?.hasOlder && !older.isPending && older.mutate(),
        },
    };
};

/** `send({ body, image? })` resolves once the message is on disk. */
export const useSendMessage = ({ id: threadId, coachId }) => {
    const { user } = useAccount();
    const writer = useQueuedWriter(threadId, resource);
    const attach = useAttachImage();

    return async ({ body, image }) => {
        const { path, file } = image ? await attach(image, { purpose: 'chat', field: 'imagePath' }) : {};
        await writer.put(
            { id: newId(), threadId, coachId, senderId: user.id, body, imagePath: path },
            { file },
        );
    };
};

/** A retry keeps the message's id, so it cannot arrive twice. */
export const useFailedMessage = ({ pending }) => {
    const { outbox } = useAccount();
    return {
        retry: () => outbox.amend(pending, { refusal: undefined }),
        discard: () => outbox.remove(pending),
    };
};
