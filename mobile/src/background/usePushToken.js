import { useEffect, useRef } from 'react';

import { showProblem } from '../banners';
import { useMe } from '../context/MeContext';
import { useUpdateProfile } from '../queries/profile';

/** Stores this phone's token once a start at most, so that two phones do not keep replacing each other's. */
const usePushToken = token => {
    const { pushToken } = useMe();
    const updateProfile = useUpdateProfile();
    const sent = useRef(null);

    useEffect(() => {
        if (token && token !== pushToken && token !== sent.current) {
            sent.current = token;
            updateProfile({ pushToken: token }).catch(showProblem);
        }
    }, [token, pushToken, updateProfile]);
};

export default usePushToken;
