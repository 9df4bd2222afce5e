import { themedStyles } from '../src/theme';
import Button from './Button';
import IconTile from './IconTile';
import { Column } from './layout';
import Text from './Text';

/** `action` is a button's props. */
const EmptyState = ({ icon, title, message, action }) => (
    <Column align="center" gap="lg" style={useStyles().empty}>
        <IconTile round icon={icon} size={72} />
        <Column gap="xs">
            <Text role="heading" variant="section" align="center">
                {title}
            </Text>
            <Text tone="soft" align="center">
                {message}
            </Text>
        </Column>
        {action ? <Button {...action} /> : null}
    </Column>
);

const useStyles = themedStyles(({ space }) => ({
    empty: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
}));

export default EmptyState;
