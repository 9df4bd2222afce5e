import { useState } from 'react';

import usePickImage from '../../../src/hooks/usePickImage';
import useReleaseAfter from '../../../src/hooks/useReleaseAfter';

/** The photo of a meal that is being entered: the `path` that it has, or one just `picked`, or neither. */
const useMealPhoto = meal => {
    const pick = usePickImage();
    const savedPath = meal?.photoPath ?? undefined;
    const [{ path, picked }, setPhoto] = useState({ path: savedPath });
    useReleaseAfter(picked);

    return {
        path,
        picked,
        isChanged: Boolean(picked) || path !== savedPath,
        choose: (source, params) => pick(source, params).then(image => image && setPhoto({ picked: image })),
        remove: () => setPhoto({}),
    };
};

export default useMealPhoto;
