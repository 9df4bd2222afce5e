import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Deletes the picker's copy of `picked` once it has been replaced, or its screen has gone. */
const useReleaseAfter = picked => {
    const { mediaPicker } = useServices();

    useEffect(
        () => () => {
            if (picked) {
                mediaPicker.release(picked);
            }
        },
        [mediaPicker, picked],
    );
};

export default useReleaseAfter;
