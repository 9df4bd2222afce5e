import { NavigationContainerRefContext, useNavigation, useRoute } from '@react-navigation/native';
import { t } from 'i18next';
import { useContext, useEffect, useMemo, useState } from 'react';

import { showWarning } from '../banners';
import { useAccount } from '../context/AccountContext';

// Android may end the app while the camera or the library is in front. This draft outlives it.
const WAY_BACK = 'wayBack';

// A disk too full for it must not keep her from the camera.
const save = (drafts, screens) => drafts.save(WAY_BACK, screens).catch(() => {});

/** Gives `whileAway(open, params?)`. If the app ends before `open()` settles, it starts here, with `params`. */
export const useWayBack = () => {
    const { drafts } = useAccount();
    const navigation = useNavigation();
    const container = useContext(NavigationContainerRefContext);

    return async (open, params) => {
        navigation.setParams(params);
        const { routes, ...stack } = container.getRootState();
        // The params of the tabs name one that she was once sent to, which would be opened again.
        await save(drafts, { ...stack, routes: [{ ...routes[0], params: undefined }, ...routes.slice(1)] });
        return open().finally(() => save(drafts, null));
    };
};

/** The navigation state to start in, once, if the app was ended while she was away. */
export const useInterruptedScreens = drafts => {
    const screens = useMemo(() => drafts?.get()[WAY_BACK], [drafts]);

    useEffect(() => {
        if (screens) {
            save(drafts, null);
            showWarning(t('media.interrupted'));
        }
    }, [drafts, screens]);

    return screens;
};

/** Fills `form` with the values that went to `whileAway` as `{ typed }`. They count as unsaved changes. */
export const useTypedBefore = ({ reset }) => {
    const [typed] = useState(useRoute().params.typed);

    useEffect(() => {
        if (typed) {
            reset(typed, { keepDefaultValues: true });
        }
    }, [typed, reset]);
};
