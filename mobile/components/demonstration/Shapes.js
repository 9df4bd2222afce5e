import { memo } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '../../src/theme';
import { illustrationColors } from '../../src/theme/illustration';

const Shapes = ({ shapes, isFar }) => {
    const { isDark } = useTheme();
    const colors = illustrationColors[isDark ? 'dark' : 'light'][isFar ? 'far' : 'near'];

    return shapes.map(({ d, color, width }) =>
        width ? (
            <Path key={d} d={d} fill="none" stroke={colors[color]} strokeWidth={width} />
        ) : (
            <Path key={d} d={d} fill={colors[color]} />
        ),
    );
};

export default memo(Shapes);
