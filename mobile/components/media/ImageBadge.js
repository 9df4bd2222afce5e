import { View } from 'react-native';

import useIsNarrow from '../../src/hooks/useIsNarrow';
import { themedStyles, useTheme } from '../../src/theme';
import Icon from '../Icon';
import Text from '../Text';

/** A pill that stays readable over any picture. Where its words would cover a tile, its icon stands alone. */
const ImageBadge = ({ icon, label }) => {
    const styles = useStyles();
    const isIconOnly = useTheme().isCramped && Boolean(icon);
    // A tile on a small phone has room for one or the other.
    const isWordOnly = useIsNarrow() && !isIconOnly;

    return (
        <View style={styles.badge}>
            {icon && !isWordOnly ? <Icon name={icon} size={isIconOnly ? 22 : 14} tone="onScrim" /> : null}
            {isIconOnly ? null : (
                <Text variant="caption" tone="onScrim" numberOfLines={1}>
                    {label}
                </Text>
            )}
        </View>
    );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
    badge: {
        maxWidth: '100%',
        flexShrink: 1,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        backgroundColor: colors.scrim,
    },
}));

export default ImageBadge;
