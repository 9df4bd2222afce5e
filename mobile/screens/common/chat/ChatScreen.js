import { firstName } from '@damson/domain/text';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Loadable from '../../../components/Loadable';
import { ScrollBody } from '../../../components/screen/bodies';
import EmptyScreen from '../../../components/screen/EmptyScreen';
import Screen from '../../../components/screen/Screen';
import { useMe } from '../../../src/context/MeContext';
import { useMessages } from '../../../src/queries/messages';
import { useThreads } from '../../../src/queries/threads';
import Composer from './Composer';
import MessageList from './MessageList';
import TypingLine from './TypingLine';

const Conversation = ({ thread }) => {
    const { t } = useTranslation();
    const { role } = useMe();
    const messages = useMessages(thread);
    const name = firstName(thread.name) || t('coaching.unnamed');

    return messages.items.length > 0 ? (
        <MessageList thread={thread} messages={messages} otherName={name} />
    ) : (
        <ScrollBody>
            <Loadable of={messages}>
                <EmptyState
                    icon="chatbubbles-outline"
                    title={t('chat.empty.title', { name })}
                    message={t(`chat.empty.${role}`)}
                />
            </Loadable>
            <TypingLine threadId={thread.id} name={name} />
        </ScrollBody>
    );
};

/** The client's Chat tab, and the coach's Thread `{ clientId, isReplying? }`. */
const ChatScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const me = useMe();
    const { clientId = me.id, isReplying } = route.params ?? {};
    const threads = useThreads();
    const listed = threads.items.find(({ id }) => id === clientId);
    // A client's profile names her thread, so she can write before the list has ever loaded.
    const thread =
        clientId === me.id
            ? { id: me.id, coachId: me.coachId, name: me.coachName, unread: listed?.unread ?? 0 }
            : listed;

    if (!thread) {
        return (
            <EmptyScreen
                title={t('common.tab.Chat')}
                queries={threads}
                empty={{ icon: 'chatbubbles-outline', ...t('chat.ended', { returnObjects: true }) }}
            />
        );
    }

    const toHerPage = (
        <IconButton
            icon="person-circle-outline"
            tone="primary"
            label={t('chat.openClient')}
            onPress={() => navigation.navigate('ClientDetail', { clientId }, { pop: true })}
        />
    );

    return (
        <Screen
            key={`${thread.id}/${thread.coachId}`}
            title={thread.name ?? t('common.tab.Chat')}
            action={clientId === me.id ? null : toHerPage}
            footer={<Composer thread={thread} autoFocus={isReplying} />}
        >
            <Conversation thread={thread} />
        </Screen>
    );
};

export default ChatScreen;
