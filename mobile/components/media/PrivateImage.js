import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useImageSources, useUploadState } from '../../src/queries/media';
import { themedStyles } from '../../src/theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import ImageBadge from './ImageBadge';

const useUploadBadge = path => {
    const { t } = useTranslation();
    const { write, fraction } = useUploadState(path);

    if (write?.refusal) {
        return { icon: 'alert-circle', label: t('media.refused') };
    }
    const label = fraction ? t('media.percent', { percent: Math.round(fraction * 100) }) : t('media.pending');
    return write && { icon: 'cloud-upload-outline', label };
};

const placed = ({ scale, x, y }) => ({
    transform: [{ translateX: `${x * 100}%` }, { translateY: `${y * 100}%` }, { scale }],
});

/**
 * An uploaded image, or one that is waiting to be, in a frame that `style` sizes. Give it `onPress` rather
 * than wrapping it, since it turns into a Retry button when it fails. `badge` is one more `{ icon, label }`
 * to show, and `bare` shows none.
 */
const PrivateImage = ({
    path,
    size = 'thumb',
    label,
    fit = 'cover',
    alignment,
    badge,
    bare,
    style,
    onPress,
}) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const { localUri, url, error, renew, retry } = useImageSources(path, size);
    const uploadBadge = useUploadBadge(path);

    if (error && !localUri && !uploadBadge) {
        return (
            <Touchable
                label={t('media.retry', { label })}
                onPress={() => retry()}
                style={[styles.frame, style, styles.failed]}
            >
                <Icon name={error.status === 0 ? 'cloud-offline-outline' : 'refresh'} tone="primary" />
                <Text variant="label" tone="primary" numberOfLines={1}>
                    {t('common.retry')}
                </Text>
            </Touchable>
        );
    }

    const badges = bare ? [] : [badge, uploadBadge].filter(Boolean);
    const spoken = badges.reduce(
        (said, shown) => t('media.withState', { label: said, state: shown.label }),
        label,
    );
    const Frame = onPress ? Touchable : View;
    const access = onPress
        ? { label: spoken, onPress: () => onPress() }
        : { accessible: true, role: 'img', 'aria-label': spoken };

    return (
        <Frame style={[styles.frame, style]} {...access}>
            <View style={[StyleSheet.absoluteFill, alignment && placed(alignment)]}>
                {localUri ? (
                    <Image
                        source={{ uri: localUri }}
                        resizeMode={fit}
                        fadeDuration={0}
                        style={StyleSheet.absoluteFill}
                    />
                ) : null}
                {url ? (
                    <Image
                        source={{ uri: url }}
                        resizeMode={fit}
                        onError={renew}
                        style={StyleSheet.absoluteFill}
                    />
                ) : null}
            </View>
            <View style={styles.badges}>
                {badges.map(shown => (
                    <ImageBadge key={shown.icon} {...shown} />
                ))}
            </View>
        </Frame>
    );
};

const useStyles = themedStyles(({ colors, space }) => ({
    frame: { overflow: 'hidden', backgroundColor: colors.sunken },
    failed: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.sunken },
    badges: { position: 'absolute', left: 6, right: 6, bottom: 6, alignItems: 'flex-start', gap: space.xs },
}));

export default PrivateImage;
