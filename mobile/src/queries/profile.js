import { useCallback } from 'react';

import { fetchProfile } from '../api/profile';
import { useAccount } from '../context/AccountContext';
import { recordListOptions, useRecordList } from './records';

const resource = 'profile';

// A list of one, so that the outbox is laid over it like any other resource.
export const useOwnProfile = () => {
    const { http, user } = useAccount();
    const pageOf = profile => ({ items: [profile], next: null });

    return useRecordList({
        ...recordListOptions({ clientId: user.id, resource, scope: 'own' }, () =>
            fetchProfile(http).then(pageOf),
        ),
        initialData: { pages: [pageOf(user)], pageParams: [null] },
        initialDataUpdatedAt: 1,
    }).items[0];
};

export const useUpdateProfile = () => {
    const { outbox, user } = useAccount();
    return useCallback(
        fields =>
            outbox.add({
                resource,
                clientId: user.id,
                recordId: user.id,
                path: '/me',
                action: 'patch',
                fields,
            }),
        [outbox, user],
    );
};
