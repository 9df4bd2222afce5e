import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../src/context/ServicesContext';
import { themedStyles, useTheme } from '../../src/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

const CornerButton = ({ icon, label, onPress }) => {
    const styles = useStyles();
    return (
        <Touchable label={label} onPress={onPress} style={styles.target}>
            <View style={styles.disc}>
                <Icon name={icon} size={20} tone="onScrim" />
            </View>
        </Touchable>
    );
};

/** Loops without sound until she asks for it. It waits while `uri` is undefined. */
const VideoPlayer = ({ uri, onError }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    const { t } = useTranslation();
    const { VideoView } = useServices();
    const isFocused = useIsFocused();
    const [isPaused, setIsPaused] = useState(useReducedMotion());
    const [isMuted, setIsMuted] = useState(true);
    const [isTall, setIsTall] = useState(false);
    const [loaded, setLoaded] = useState(null);
    const isReady = Boolean(uri) && loaded?.uri === uri;

    return (
        <View style={[styles.frame, isTall && styles.tall]}>
            {uri ? (
                <VideoView
                    uri={uri}
                    paused={isPaused || !isFocused}
                    muted={isMuted}
                    onReady={shape => setLoaded({ ...shape, uri })}
                    onError={onError}
                />
            ) : null}
            <Touchable
                label={t(isPaused ? 'library.video.play' : 'library.video.pause')}
                onPress={() => setIsPaused(!isPaused)}
                style={[StyleSheet.absoluteFill, styles.centred]}
            >
                {isPaused ? (
                    <View style={[styles.disc, styles.play]}>
                        <Icon name="play" size={28} tone="onScrim" />
                    </View>
                ) : null}
                {isPaused || isReady ? null : (
                    <ActivityIndicator aria-hidden size="large" color={colors.primary} />
                )}
            </Touchable>
            <View style={styles.corner}>
                {loaded?.isPortrait ? (
                    <CornerButton
                        icon={isTall ? 'contract-outline' : 'expand-outline'}
                        label={t(isTall ? 'library.video.shrink' : 'library.video.enlarge')}
                        onPress={() => setIsTall(!isTall)}
                    />
                ) : null}
                <CornerButton
                    icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
                    label={t(isMuted ? 'library.video.soundOn' : 'library.video.soundOff')}
                    onPress={() => setIsMuted(!isMuted)}
                />
            </View>
        </View>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => {
    const centred = { alignItems: 'center', justifyContent: 'center' };
    return {
        frame: {
            width: '100%',
            aspectRatio: 16 / 9,
            borderRadius: radius.card,
            overflow: 'hidden',
            backgroundColor: colors.primaryTint,
        },
        tall: { aspectRatio: 3 / 4 },
        centred,
        corner: { position: 'absolute', right: space.xs, bottom: space.xs, flexDirection: 'row' },
        target: { ...centred, width: size.target, height: size.target },
        disc: {
            ...centred,
            width: 36,
            height: 36,
            borderRadius: radius.round,
            backgroundColor: colors.scrim,
        },
        play: { width: 60, height: 60, paddingLeft: space.xs },
    };
});

export default VideoPlayer;
