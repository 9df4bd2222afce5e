import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { useMe } from '../../../src/context/MeContext';
import { useMessageDraft } from '../../../src/queries/messageDrafts';
import { useTheme } from '../../../src/theme';

/** For the coach alone: opens the chat with a draft that names `subject`. */
const ReplyButton = ({ clientId, subject }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const draft = useMessageDraft(clientId);

    const reply = () => {
        draft.addOpening(t('chat.opening', { subject }));
        navigation.navigate('Thread', { clientId, isReplying: true });
    };

    if (useMe().id === clientId) {
        return null;
    }
    const label = t('chat.replyAbout', { subject });
    return isCramped ? (
        <IconButton icon="chatbubble-outline" tone="primary" label={label} onPress={reply} />
    ) : (
        <Button
            variant="plain"
            icon="chatbubble-outline"
            label={t('chat.reply')}
            spokenLabel={label}
            onPress={reply}
        />
    );
};

export default ReplyButton;
