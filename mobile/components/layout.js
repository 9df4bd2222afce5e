import { View } from 'react-native';

import { themedLook } from '../src/theme';

/** Children top to bottom. `gap` names a step of the space scale, and `grow` takes the room left in a line. */
export const Column = ({ gap = 'md', align, grow, style, ...props }) => (
    <View style={[useColumn(gap, align, Boolean(grow)), style]} {...props} />
);

const useColumn = themedLook(({ space }, gap, align, grow) => ({
    gap: space[gap],
    alignItems: align,
    flex: grow ? 1 : undefined,
}));

/** Children side by side. `spread` pushes them apart, and `wrap` lets them break onto further lines. */
export const Inline = ({ gap = 'sm', align = 'center', spread, wrap, style, ...props }) => (
    <View style={[useInline(gap, align, Boolean(spread), Boolean(wrap)), style]} {...props} />
);

const useInline = themedLook(({ space }, gap, align, spread, wrap) => ({
    flexDirection: 'row',
    gap: space[gap],
    alignItems: align,
    justifyContent: spread ? 'space-between' : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
}));
