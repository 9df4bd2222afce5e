import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirm';

/** Asks before a screen with unsaved changes is left. Gives `leave()`, which goes back without asking. */
const useLeaveGuard = hasChanges => {
    const navigation = useNavigation();
    const confirmDiscard = useConfirmDiscard();
    const isDone = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        if (isDone.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isDone.current = true;
        navigation.goBack();
    };
};

export default useLeaveGuard;
