import { useEffect, useState } from 'react';

import { useServices } from '../../../src/context/ServicesContext';
import usePickImage from '../../../src/hooks/usePickImage';

/** The photo of a meal that is being entered: the `path` that it has, or one just `picked`, or neither. */
const useMealPhoto = meal => {
    const { mediaPicker } = useServices();
    const pick = usePickImage();
    const savedPath = meal?.photoPath ?? undefined;
    const [{ path, picked }, setPhoto] = useState({ path: savedPath });

    useEffect(
        () => () => {
            if (picked) {
                mediaPicker.release(picked);
            }
        },
        [mediaPicker, picked],
    );

    return {
        path,
        picked,
        isChanged: Boolean(picked) || path !== savedPath,
        choose: (source, params) => pick(source, params).then(image => image && setPhoto({ picked: image })),
        remove: () => setPhoto({}),
    };
};

export default useMealPhoto;
