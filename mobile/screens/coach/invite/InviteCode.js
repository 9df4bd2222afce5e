import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import TaskButton from '../../../components/TaskButton';
import Text from '../../../components/Text';
import { useServices } from '../../../src/context/ServicesContext';
import useTask from '../../../src/hooks/useTask';
import { themedStyles, useTheme } from '../../../src/theme';

const inHalves = code => `${code.slice(0, 4)} ${code.slice(4)}`;

/** Her code, and the button that shares it. */
const InviteCode = ({ code }) => {
    const styles = useStyles();
    const { isCramped } = useTheme();
    const { t } = useTranslation();
    const { shareText } = useServices();
    const share = useTask(() => shareText(t('accounts.invite.message', { code: inHalves(code) })));

    return (
        <>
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
            <TaskButton task={share} busy={false} icon="share-outline" label={t('accounts.invite.share')} />
        </>
    );
};

const useStyles = themedStyles(({ isCramped, space }) => ({
    code: { paddingVertical: space.md, letterSpacing: isCramped ? 0 : 3 },
}));

export default InviteCode;
