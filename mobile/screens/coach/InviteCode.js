import Card from '../../components/Card';
import Text from '../../components/Text';
import { themedStyles, useTheme } from '../../src/theme';

export const inHalves = code => `${code.slice(0, 4)} ${code.slice(4)}`;

const InviteCode = ({ code }) => {
    const styles = useStyles();
    const { isCramped } = useTheme();
    return (
        <Card variant="tinted">
            <Text
                selectable
                variant={isCramped ? 'stat' : 'figure'}
                tone="primary"
                align="center"
                style={styles.code}
            >
                {inHalves(code)}
            </Text>
        </Card>
    );
};

const useStyles = themedStyles(({ space }) => ({
    code: { paddingVertical: space.md, letterSpacing: 3 },
}));

export default InviteCode;
