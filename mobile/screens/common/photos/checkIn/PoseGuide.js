import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Inline } from '../../../../components/layout';
import ImageBadge from '../../../../components/media/ImageBadge';
import Notice from '../../../../components/Notice';
import { nameDay } from '../../../../src/i18n/dates';
import { themedStyles } from '../../../../src/theme';
import AlignedPhoto from '../AlignedPhoto';
import PhotoFrame from '../PhotoFrame';
import PoseOutline from './PoseOutline';

const LONE_FRAME_WIDTH = 200;

/** How to stand for a view, beside the `photo` that she has of it, if any. */
const PoseGuide = ({ view, photo, today }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const tips = [
        t(`photos.checkIn.tip.${view}`),
        t(photo ? 'photos.checkIn.nextTime' : 'photos.checkIn.firstTime'),
    ];

    return (
        <>
            <Inline style={styles.frames}>
                <PhotoFrame width={photo ? undefined : LONE_FRAME_WIDTH}>
                    <View accessible role="img" aria-label={t('photos.checkIn.pose')} style={styles.pose}>
                        <PoseOutline view={view} />
                    </View>
                </PhotoFrame>
                {photo ? (
                    <PhotoFrame>
                        <AlignedPhoto photo={photo} />
                        <View aria-hidden style={styles.date}>
                            <ImageBadge label={nameDay(photo.date, today, 'short')} />
                        </View>
                    </PhotoFrame>
                ) : null}
            </Inline>
            <Notice tone="primary" icon="bulb-outline" message={tips.join(' ')} />
        </>
    );
};

const useStyles = themedStyles(({ colors }) => ({
    frames: { justifyContent: 'center' },
    pose: { flex: 1, backgroundColor: colors.primaryTint },
    date: { position: 'absolute', bottom: 6, left: 6 },
}));

export default PoseGuide;
