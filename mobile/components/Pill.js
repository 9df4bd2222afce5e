import { View } from 'react-native';

import { themedStyles, useTheme } from '../src/theme';
import Icon from './Icon';
import Text from './Text';

const Pill = ({ label, spokenLabel, icon, tone = 'primary' }) => {
    const styles = useStyles();
    const { tint } = useTheme();
    const spoken = spokenLabel && { accessible: true, role: 'img', 'aria-label': spokenLabel };

    return (
        <View style={[styles.pill, { backgroundColor: tint(tone) }]} {...spoken}>
            {icon ? <Icon name={icon} size={15} tone={tone} /> : null}
            <Text variant="label" tone={tone}>
                {label}
            </Text>
        </View>
    );
};

const useStyles = themedStyles(({ radius, space }) => ({
    pill: {
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
    },
}));

export default Pill;
