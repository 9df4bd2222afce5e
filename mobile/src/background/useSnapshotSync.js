import { SNAPSHOT_PARTS } from '@damson/domain/snapshot';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../context/AccountContext';
import { snapshotOptions } from '../queries/records';

/** Keeps every part of her snapshot fresh, so that a tab she has not opened still works without signal. */
const useSnapshotSync = () => {
    const account = useAccount();

    useEffect(() => {
        const stops = SNAPSHOT_PARTS.map(resource =>
            new InfiniteQueryObserver(
                account.cache.queryClient,
                snapshotOptions(account, account.user.id, resource),
            ).subscribe(() => {}),
        );
        return () => stops.forEach(stop => stop());
    }, [account]);
};

export default useSnapshotSync;
