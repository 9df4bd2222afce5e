import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import TaskButton from '../../../components/TaskButton';
import { showDone } from '../../../src/banners';
import useTask from '../../../src/hooks/useTask';
import { useRemoveClient } from '../../../src/queries/roster';
import { nameOf } from '../clients/wording';

const RemoveClientButton = ({ client }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const removeClient = useRemoveClient();
    const name = nameOf(client);

    const question = {
        title: t('coaching.client.removeTitle', { name }),
        message: t('coaching.client.removeMessage'),
        confirmLabel: t('common.remove'),
        destructive: true,
    };
    const removal = useTask(async () => {
        await removeClient(client.id);
        if (navigation.isFocused()) {
            navigation.popToTop();
        }
        showDone(t('coaching.client.removed', { name }));
    });

    return (
        <TaskButton task={removal} question={question} variant="danger" label={t('coaching.client.remove')} />
    );
};

export default RemoveClientButton;
