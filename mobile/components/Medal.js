import { parse, SvgAst } from 'react-native-svg';

import { useTheme } from '../src/theme';
import { drawMedal } from '../src/theme/medals';

const parsed = new Map();

/** `kind` is a badge's, or 'goal'. The words beside it say what it is. */
const Medal = ({ kind, locked, size = 64 }) => {
    const { colors } = useTheme();
    const xml = drawMedal(kind, locked ? colors : null);
    if (!parsed.has(xml)) {
        parsed.set(xml, parse(xml));
    }
    return <SvgAst ast={parsed.get(xml)} override={{ 'aria-hidden': true, width: size, height: size }} />;
};

export default Medal;
