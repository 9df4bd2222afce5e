import { View } from 'react-native';

import { themedStyles } from '../../src/theme';
import Icon from '../Icon';
import Text from '../Text';

/** A pill that stays readable over any picture. */
const ImageBadge = ({ icon, label }) => (
    <View style={useStyles().badge}>
        {icon ? <Icon name={icon} size={14} tone="onScrim" /> : null}
        <Text variant="caption" tone="onScrim" numberOfLines={1}>
            {label}
        </Text>
    </View>
);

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
