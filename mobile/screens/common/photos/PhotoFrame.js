import { FRAME_RATIO } from '@damson/domain/photos';
import { View } from 'react-native';

import { themedStyles } from '../../../src/theme';

/** The shape of a progress photo. Without a `width`, it shares its line equally with the frames beside it. */
const PhotoFrame = ({ width, children }) => {
    const styles = useStyles();
    return (
        <View style={width ? { width } : styles.shared}>
            <View style={styles.frame}>{children}</View>
        </View>
    );
};

const useStyles = themedStyles(({ radius }) => ({
    shared: { flex: 1 },
    frame: { width: '100%', aspectRatio: FRAME_RATIO, borderRadius: radius.control, overflow: 'hidden' },
}));

export default PhotoFrame;
