import { View } from 'react-native';

import { useTheme } from '../src/theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'primary', size = 40, round }) => {
    const { radius, tint } = useTheme();
    const tile = {
        width: size,
        height: size,
        borderRadius: round ? radius.round : radius.control,
        backgroundColor: tint(tone),
        alignItems: 'center',
        justifyContent: 'center',
    };
    return (
        <View style={tile}>
            <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} />
        </View>
    );
};

export default IconTile;
