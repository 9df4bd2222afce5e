import { limitAlignment, UNALIGNED } from '@damson/domain/photos';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button';
import IconButton from '../../../../components/IconButton';
import { Column, Inline } from '../../../../components/layout';
import PanZoom from '../../../../components/media/PanZoom';
import Text from '../../../../components/Text';
import { formatDate } from '../../../../src/i18n/dates';
import { useImageSources } from '../../../../src/queries/media';
import { themedStyles } from '../../../../src/theme';
import AlignedPhoto from '../AlignedPhoto';
import PhotoFrame from '../PhotoFrame';
import useLargeFrame from '../useLargeFrame';
import PoseOutline from './PoseOutline';

const NUDGES = [
    { name: 'left', icon: 'arrow-back', field: 'x', step: -0.01 },
    { name: 'right', icon: 'arrow-forward', field: 'x', step: 0.01 },
    { name: 'up', icon: 'arrow-up', field: 'y', step: -0.01 },
    { name: 'down', icon: 'arrow-down', field: 'y', step: 0.01 },
    { name: 'smaller', icon: 'remove', field: 'scale', step: -0.03 },
    { name: 'larger', icon: 'add', field: 'scale', step: 0.03 },
];

/** Lets her move `children`, a picture, under the `ghost` of another photo, or else under the pose's outline. */
const LineUp = ({ view, ghost, alignment, onChange, children }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const frame = useLargeFrame();
    const hasGhost = Boolean(useImageSources(ghost?.path, 'thumb').localUri);
    const [isGuided, setIsGuided] = useState(true);
    const place = placement => onChange(limitAlignment(placement));

    return (
        <Column gap="sm" align="center">
            <Text variant="detail" tone="soft" align="center">
                {hasGhost
                    ? t('photos.lineUp.overGhost', { date: formatDate(ghost.date) })
                    : t('photos.lineUp.overOutline')}
            </Text>
            <PhotoFrame width={frame.width}>
                <View style={styles.backdrop}>
                    <PanZoom {...frame} placement={alignment} onPlace={place}>
                        {children}
                    </PanZoom>
                </View>
                {isGuided ? (
                    <View
                        aria-hidden
                        style={[StyleSheet.absoluteFill, styles.guide, hasGhost && styles.ghost]}
                    >
                        {hasGhost ? <AlignedPhoto bare photo={ghost} /> : <PoseOutline view={view} />}
                    </View>
                ) : null}
            </PhotoFrame>
            <View style={styles.nudges}>
                {NUDGES.map(({ name, icon, field, step }) => (
                    <IconButton
                        key={name}
                        icon={icon}
                        tone="primary"
                        label={t(`photos.lineUp.${name}`)}
                        onPress={() => place({ ...alignment, [field]: alignment[field] + step })}
                    />
                ))}
            </View>
            <Inline wrap gap="lg" style={styles.options}>
                <Button
                    variant="plain"
                    icon={isGuided ? 'eye-off-outline' : 'eye-outline'}
                    label={t(isGuided ? 'photos.lineUp.hideGuide' : 'photos.lineUp.showGuide')}
                    onPress={() => setIsGuided(!isGuided)}
                />
                <Button
                    variant="plain"
                    icon="refresh"
                    label={t('photos.lineUp.reset')}
                    onPress={() => place(UNALIGNED)}
                />
            </Inline>
        </Column>
    );
};

const useStyles = themedStyles(({ colors, radius }) => ({
    backdrop: { backgroundColor: colors.sunken },
    guide: { pointerEvents: 'none' },
    ghost: { opacity: 0.4 },
    nudges: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.primaryTint },
    options: { justifyContent: 'center', rowGap: 0 },
}));

export default LineUp;
