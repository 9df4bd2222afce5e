import { toCheckIns } from '@damson/domain/photos';

import { useAccount } from '../context/AccountContext';
import { newId } from '../ids';
import { useAttachImage } from './media';
import { useSnapshot, useWholeList } from './records';
import { useQueuedWriter } from './writes';

const resource = 'photos';

/** A record list of `{ date, front?, side?, back? }`, newest first. The snapshot stands in until all have loaded. */
export const useCheckIns = clientId => {
    const recent = useSnapshot({ clientId, resource, select: toCheckIns });
    const all = useWholeList({ clientId, resource, select: toCheckIns });
    return all.isLoading || all.error
        ? { ...recent, refetch: () => Promise.all([recent.refetch(), all.refetch()]) }
        : all;
};

/** For her own photos. Each resolves once the change is safe on the phone. */
export const usePhotoActions = () => {
    const { user, outbox } = useAccount();
    const writer = useQueuedWriter(user.id, resource);
    const attach = useAttachImage();

    return {
        /** With the `id` of a photo, it replaces that one. */
        save: async (picked, { id = newId(), ...fields }) => {
            const { path, file } = await attach(picked, { purpose: 'progress', field: 'path' });
            await writer.put({ id, ...fields, path }, { file });
        },
        change: (photo, fields) => writer.patch(photo.id, fields),
        remove: photo => writer.remove(photo.id),
        retryRefused: photo => outbox.amend(photo.pending, { refusal: undefined }),
        discardRefused: photo => outbox.remove(photo.pending),
    };
};
