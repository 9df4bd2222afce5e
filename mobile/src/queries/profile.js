import { useCallback } from 'react';

import * as api from '../api/profile';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { recordListOptions, useRecordList } from './records';

const resource = 'profile';

// A list of one, so that the outbox is laid over it like any other resource.
export const useOwnProfile = () => {
    const { http, user } = useAccount();
    const pageOf = profile => ({ items: [profile], next: null });

    return useRecordList({
        ...recordListOptions({ clientId: user.id, resource, scope: 'own' }, () =>
            api.fetchProfile(http).then(pageOf),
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

/** But for `signOut`, these need a connection, and reject with the server's refusal. */
export const useAccountActions = () => {
    const account = useAccount();
    const { http, cache, user } = account;
    const services = useServices();
    const session = useSession();

    const changingProfile = request => async input => {
        const profile = await request(http, input);
        await cache.absorb({ resource, clientId: user.id, recordId: user.id, action: 'patch' }, profile);
        return profile;
    };
    const signOut = options =>
        Promise.all([session.signOut(account, options), services.shareDownload.clear()]);

    return {
        saveProfile: changingProfile(api.saveProfile),
        joinCoach: changingProfile(api.joinCoach),
        leaveCoach: changingProfile(api.leaveCoach),
        confirmAddress: changingProfile(api.confirmAddress),
        changePassword: changingProfile(api.changePassword),
        mailConfirmationCode: () => api.mailConfirmationCode(http),
        shareExport: () => api.shareExport(http, services),
        signOut,
        deleteAccount: () => api.deleteAccount(http).then(() => signOut({ isDeleted: true })),
    };
};
