import { FRAME_RATIO } from '@damson/domain/photos';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../../src/theme';

const SHARE_OF_HEIGHT = 0.47;

/** The size of a single frame that leaves its controls in sight. */
const useLargeFrame = () => {
    const window = useWindowDimensions();
    const { size, space } = useTheme();
    const room = Math.min(window.width, size.content) - 2 * space.lg;
    const width = Math.round(Math.min(room, window.height * SHARE_OF_HEIGHT * FRAME_RATIO));
    return { width, height: width / FRAME_RATIO };
};

export default useLargeFrame;
