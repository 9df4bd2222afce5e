import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useMe } from '../../../src/context/MeContext';
import useMessageDraft from './useMessageDraft';

/** For the coach alone: opens the chat with a draft that names `subject`. */
const ReplyButton = ({ clientId, subject }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const draft = useMessageDraft(clientId);

    const reply = () => {
        draft.addOpening(t('chat.opening', { subject }));
        navigation.navigate('Thread', { clientId, isReplying: true });
    };

    return useMe().id === clientId ? null : (
        <Button
            variant="plain"
            icon="chatbubble-outline"
            label={t('chat.reply')}
            spokenLabel={t('chat.replyAbout', { subject })}
            onPress={reply}
        />
    );
};

export default ReplyButton;
