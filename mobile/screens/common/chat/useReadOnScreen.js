import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useRealtime } from '../../../src/context/AccountContext';
import useObservable from '../../../src/hooks/useObservable';
import { inFront } from '../../../src/offline/connectivity';

// Wholly in view, or so long that it fills a good part of the list.
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 25 };

/** Marks those of `unread` that she can see. Gives the `visibleIds`, and the `listProps` that find them. */
const useReadOnScreen = unread => {
    const { seenMessages } = useRealtime();
    const isInFront = useObservable(inFront);
    const [visibleIds, setVisibleIds] = useState([]);

    useFocusEffect(
        useCallback(() => {
            if (isInFront) {
                seenMessages.add(unread.filter(message => visibleIds.includes(message.id)));
            }
        }, [isInFront, seenMessages, unread, visibleIds]),
    );

    const onViewableItemsChanged = useCallback(
        ({ viewableItems }) => setVisibleIds(viewableItems.map(({ item }) => item.id)),
        [],
    );

    return { visibleIds, listProps: { viewabilityConfig, onViewableItemsChanged } };
};

export default useReadOnScreen;
