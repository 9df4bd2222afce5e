import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { themedStyles } from '../../src/theme';
import Button from '../Button';
import Demonstration from '../demonstration/Demonstration';
import Icon from '../Icon';
import { Inline } from '../layout';
import Text from '../Text';
import ExerciseThumbnail from './ExerciseThumbnail';

/** What stands in a video's place: the exercise's drawing or its emblem, above any `message`. */
const WithoutVideo = ({ exercise, icon, message, onRetry }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const isDrawn = Boolean(exercise?.demonstration);

    return (
        <View style={[styles.frame, !isDrawn && styles.plain]}>
            {isDrawn ? (
                <View style={styles.drawing}>
                    <Demonstration
                        name={exercise.demonstration}
                        label={t('library.video.demonstration', { name: exercise.name })}
                    />
                </View>
            ) : (
                <ExerciseThumbnail exercise={exercise} size={64} />
            )}
            {message ? (
                <Inline wrap style={styles.caption}>
                    {icon ? <Icon name={icon} size={18} tone="soft" /> : null}
                    <Text tone="soft" align="center">
                        {message}
                    </Text>
                    {onRetry ? <Button variant="plain" label={t('common.retry')} onPress={onRetry} /> : null}
                </Inline>
            ) : null}
        </View>
    );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
    frame: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.primaryTint },
    plain: { alignItems: 'center', paddingTop: space.xxl, paddingBottom: space.md },
    drawing: { width: '100%', aspectRatio: 16 / 9 },
    caption: {
        alignSelf: 'stretch',
        justifyContent: 'center',
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
}));

export default WithoutVideo;
