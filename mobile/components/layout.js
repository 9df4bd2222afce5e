import { View } from 'react-native';

import { useTheme } from '../src/theme';

/** Children top to bottom. `gap` names a step of the space scale, and `grow` takes the room left in a line. */
export const Column = ({ gap = 'md', align, grow, style, ...props }) => {
    const layout = { gap: useTheme().space[gap], alignItems: align, flex: grow ? 1 : undefined };
    return <View style={[layout, style]} {...props} />;
};

/** Children side by side. `spread` pushes them apart, and `wrap` lets them break onto further lines. */
export const Inline = ({ gap = 'sm', align = 'center', spread, wrap, style, ...props }) => {
    const layout = {
        flexDirection: 'row',
        gap: useTheme().space[gap],
        alignItems: align,
        justifyContent: spread ? 'space-between' : undefined,
        flexWrap: wrap ? 'wrap' : undefined,
    };
    return <View style={[layout, style]} {...props} />;
};
