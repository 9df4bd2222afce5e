import { Text as NativeText } from 'react-native';

import { useTheme } from '../src/theme';
import { MAX_TEXT_SCALE } from '../src/theme/tokens';

/** `variant` names a face and `tone` a colour of the theme. */
const Text = ({ variant = 'body', tone = 'text', align, style, ...props }) => {
    const { type, colors } = useTheme();
    const look = { color: colors[tone], textAlign: align, flexShrink: 1 };
    return (
        <NativeText maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[type[variant], look, style]} {...props} />
    );
};

export default Text;
