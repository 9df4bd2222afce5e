import { SvgXml } from 'react-native-svg';

import { useTheme } from '../src/theme';
import { drawMedal } from '../src/theme/medals';

/** `kind` is a badge's, or 'goal'. The words beside it say what it is. */
const Medal = ({ kind, locked, size = 64 }) => {
    const { colors } = useTheme();
    return <SvgXml aria-hidden xml={drawMedal(kind, locked ? colors : null)} width={size} height={size} />;
};

export default Medal;
