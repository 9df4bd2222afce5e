import { View } from 'react-native';

import { themedStyles } from '../src/theme';
import Button from './Button';
import IconTile from './IconTile';
import { Column } from './layout';
import Text from './Text';

/** `action` is a button's props. */
const EmptyState = ({ icon, title, message, action }) => {
    const styles = useStyles();
    return (
        <Column align="center" gap="lg" style={styles.empty}>
            <IconTile round icon={icon} size={72} />
            <Column gap="xs">
                <Text role="heading" variant="section" align="center">
                    {title}
                </Text>
                <Text tone="soft" align="center">
                    {message}
                </Text>
            </Column>
            {action ? (
                <View style={styles.action}>
                    <Button {...action} />
                </View>
            ) : null}
        </Column>
    );
};

const useStyles = themedStyles(({ space }) => ({
    empty: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
    action: { minWidth: 200, maxWidth: '100%' },
}));

export default EmptyState;
