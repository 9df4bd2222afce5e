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
        // She may have gone back herself while a slow save was under way.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };
};

export default useLeaveGuard;
