import { View } from 'react-native';

import { themedStyles } from '../../src/theme';
import AlertText from '../AlertText';
import Text from '../Text';

/** An input's label above, and its error or hint below. `grow` shares a wrapping line with other fields. */
const FieldFrame = ({ label, hint, error, grow, children }) => {
    const styles = useStyles();
    return (
        <View style={[styles.frame, grow && styles.grow]}>
            {label ? (
                <Text aria-hidden variant="label">
                    {label}
                </Text>
            ) : null}
            {children}
            {error ? (
                <AlertText variant="detail" tone="danger">
                    {error}
                </AlertText>
            ) : null}
            {hint && !error ? (
                <Text variant="detail" tone="soft">
                    {hint}
                </Text>
            ) : null}
        </View>
    );
};

const useStyles = themedStyles(({ scale }) => ({
    frame: { gap: 6 },
    grow: { flexGrow: 1, flexShrink: 1, flexBasis: 88 * scale },
}));

export default FieldFrame;
