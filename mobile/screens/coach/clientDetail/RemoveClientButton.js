import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { showDone } from '../../../src/banners';
import { useConfirm } from '../../../src/hooks/useConfirm';
import useTask from '../../../src/hooks/useTask';
import { useRemoveClient } from '../../../src/queries/roster';
import { nameOf } from '../clients/wording';

const RemoveClientButton = ({ client }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const confirm = useConfirm();
    const removeClient = useRemoveClient();
    const name = nameOf(client);

    const removal = useTask(async () => {
        const isSure = await confirm({
            title: t('coaching.client.removeTitle', { name }),
            message: t('coaching.client.removeMessage'),
            confirmLabel: t('common.remove'),
            destructive: true,
        });
        if (isSure) {
            await removeClient(client.id);
            navigation.popToTop();
            showDone(t('coaching.client.removed', { name }));
        }
    });

    return (
        <>
            <Notice message={removal.problem} />
            <Button
                variant="danger"
                label={t('coaching.client.remove')}
                busy={removal.isRunning}
                onPress={removal.run}
            />
        </>
    );
};

export default RemoveClientButton;
