import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ImagePager from '../../components/media/ImagePager';
import Screen from '../../components/screen/Screen';

const ImageViewerScreen = ({ route: { params } }) => {
    const { t } = useTranslation();
    const [index, setIndex] = useState(params.index ?? 0);
    const images = params.images.map(({ path, title }) => ({
        path,
        title: title || t('media.viewer.photo'),
    }));

    return (
        <Screen title={images[index].title}>
            <ImagePager images={images} index={index} onIndexChange={setIndex} />
        </Screen>
    );
};

export default ImageViewerScreen;
