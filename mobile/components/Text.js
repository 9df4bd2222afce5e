import { memo } from 'react';
import { Text as NativeText } from 'react-native';

import { themedLook } from '../src/theme';
import { MAX_TEXT_SCALE } from '../src/theme/tokens';

/** `variant` names a face and `tone` a colour of the theme. */
const Text = ({ variant = 'body', tone = 'text', align, style, ...props }) => (
    <NativeText
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[useLook(variant, tone, align), style]}
        {...props}
    />
);

const useLook = themedLook(({ colors, type }, variant, tone, align) => ({
    ...type[variant],
    color: colors[tone],
    textAlign: align,
    flexShrink: 1,
}));

export default memo(Text);
