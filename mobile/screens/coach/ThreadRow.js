import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Avatar from '../../components/Avatar';
import { Column, Inline } from '../../components/layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatDate, localDay, nameDay } from '../../src/i18n/dates';
import { localStateOf } from '../../src/queries/messages';
import { useIsTyping } from '../../src/queries/threads';
import { usePendingWrites } from '../../src/queries/writes';
import { themedStyles, useTheme } from '../../src/theme';
import UnreadPill from './UnreadPill';

const whenSent = ({ sentAt }, today) => {
    const day = localDay(sentAt);
    return day === today ? formatDate(sentAt, 'time') : nameDay(day, today, 'short');
};

const usePreview = ({ id, lastMessage, unread }) => {
    const { t } = useTranslation();
    const isTyping = useIsTyping(id);
    const pending = usePendingWrites(id, 'messages').at(-1);
    const gist = ({ body }) => body.replace(/\s+/g, ' ') || t('chat.photo');

    if (isTyping) {
        return { text: t('chat.typingShort'), tone: 'primary' };
    }
    if (pending) {
        const name = t(`chat.state.${localStateOf({ pending })}`);
        return {
            text: t('chat.spoken', { name, body: gist(pending.fields) }),
            tone: pending.refusal ? 'danger' : 'soft',
        };
    }
    if (!lastMessage) {
        return { text: t('chat.threads.noMessages'), tone: 'soft' };
    }
    const body = gist(lastMessage);
    return {
        text: lastMessage.senderId === id ? body : t('chat.spoken', { name: t('chat.you'), body }),
        tone: unread > 0 ? 'text' : 'soft',
    };
};

const ThreadRow = ({ thread, today }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const preview = usePreview(thread);
    const { unread, lastMessage } = thread;
    const name = thread.name ?? t('coaching.unnamed');

    return (
        <Touchable onPress={() => navigation.navigate('Thread', { clientId: thread.id })} style={styles.row}>
            {isCramped ? null : <Avatar name={name} size={44} />}
            <Column grow gap="xs">
                <Inline spread wrap={isCramped}>
                    <Text variant={unread > 0 ? 'strong' : 'row'} numberOfLines={isCramped ? 2 : 1}>
                        {name}
                    </Text>
                    {lastMessage ? (
                        <Text variant="caption" tone={unread > 0 ? 'primary' : 'soft'} style={styles.time}>
                            {whenSent(lastMessage, today)}
                        </Text>
                    ) : null}
                </Inline>
                <Inline spread>
                    <Text variant="detail" tone={preview.tone} numberOfLines={2}>
                        {preview.text}
                    </Text>
                    <UnreadPill count={unread} />
                </Inline>
            </Column>
        </Touchable>
    );
};

const useStyles = themedStyles(({ size, space }) => ({
    row: {
        minHeight: size.row,
        paddingVertical: space.md,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
    },
    time: { flexShrink: 0 },
}));

export default ThreadRow;
