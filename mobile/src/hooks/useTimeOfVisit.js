import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { rightNow } from '../i18n/dates';
import { onWaking } from '../offline/connectivity';

/** The time at which she last came to this screen, so that what follows from it never changes under her finger. */
const useTimeOfVisit = () => {
    const [time, setTime] = useState(() => rightNow().time);
    useFocusEffect(
        useCallback(() => {
            const update = () => setTime(rightNow().time);
            update();
            return onWaking(update);
        }, []),
    );
    return time;
};

export default useTimeOfVisit;
