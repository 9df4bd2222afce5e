import { View } from 'react-native';

import { themedStyles } from '../src/theme';

/** A Row with an icon `button` of its own at the end. */
const RowWithButton = ({ button, children }) => {
    const styles = useStyles();
    return (
        <View style={styles.line}>
            <View style={styles.row}>{children}</View>
            {button ? <View style={styles.button}>{button}</View> : null}
        </View>
    );
};

const useStyles = themedStyles(({ space }) => ({
    line: { flexDirection: 'row', alignItems: 'center' },
    row: { flex: 1 },
    // Into the card's padding, so that its icon lines up with the other rows' chevrons.
    button: { marginRight: -space.md },
}));

export default RowWithButton;
