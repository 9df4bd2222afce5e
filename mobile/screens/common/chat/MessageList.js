import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';

import Notice from '../../../components/Notice';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { localDay, nameDay } from '../../../src/i18n/dates';
import { localStateOf } from '../../../src/queries/messages';
import { themedStyles, useTheme } from '../../../src/theme';
import JumpButton from './JumpButton';
import MessageRow from './MessageRow';
import TypingLine from './TypingLine';
import useReadOnScreen from './useReadOnScreen';

const NEAR_LATEST = 120;

// A new message leaves her place alone while she reads earlier ones.
const keepHerPlace = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST };

const OlderStatus = ({ older }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();

    if (older.isLoading) {
        return <ActivityIndicator accessibilityLabel={t('chat.loadingOlder')} color={colors.primary} />;
    }
    return (
        <Notice
            tone="warning"
            message={older.error ? t('chat.olderFailed') : null}
            action={{ label: t('common.retry'), onPress: older.load }}
        />
    );
};

/** Inverted, so that it opens at the newest message without laying out the rest. */
const MessageList = ({
    messages: { items, older },
    thread: { id: threadId, unread: unreadCount },
    otherName,
}) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const me = useMe();
    const today = useToday(me.id);
    const list = useRef(null);
    const [isAtLatest, setIsAtLatest] = useState(true);

    const unread = useMemo(
        () => items.filter(message => message.senderId !== me.id && !message.readAt),
        [items, me.id],
    );
    const { visibleIds, listProps } = useReadOnScreen(unread);

    const justWrittenId = localStateOf(items[0]) === 'queued' ? items[0].id : null;
    useEffect(() => {
        if (justWrittenId) {
            list.current.scrollToOffset({ offset: 0, animated: false });
        }
    }, [justWrittenId]);

    const topVisible = items.findIndex(message => message.id === visibleIds.at(-1));
    const unreadAbove =
        topVisible < 0 ? [] : unread.filter(({ sentAt }) => sentAt < items[topVisible].sentAt);
    const countAbove = unreadAbove.length + (older.exist ? Math.max(unreadCount - unread.length, 0) : 0);

    const showFirstUnread = () =>
        list.current.scrollToItem({
            item: unreadAbove.at(-1) ?? items.at(-1),
            viewPosition: 1,
            animated: false,
        });

    // A screen that another covers can be reported as having no size, and so as always at its end.
    const loadOlder = () => navigation.isFocused() && older.load();

    const dayOf = message => message && (message.sentAt ? localDay(message.sentAt) : today);

    const renderMessage = ({ item, index }) => (
        <MessageRow
            message={item}
            isMine={item.senderId === me.id}
            otherName={otherName}
            startsTurn={item.senderId !== items[index + 1]?.senderId}
            dayName={dayOf(item) === dayOf(items[index + 1]) ? null : nameDay(dayOf(item), today)}
        />
    );

    return (
        <View style={styles.frame}>
            <FlatList
                ref={list}
                inverted
                aria-label={t('chat.messages')}
                tabIndex={0}
                data={items}
                renderItem={renderMessage}
                // With clipping, Android cannot select the text of a message.
                removeClippedSubviews={false}
                initialNumToRender={14}
                windowSize={5}
                maintainVisibleContentPosition={keepHerPlace}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                onScroll={({ nativeEvent }) => setIsAtLatest(nativeEvent.contentOffset.y <= NEAR_LATEST)}
                onEndReached={older.error ? undefined : loadOlder}
                onEndReachedThreshold={1}
                onScrollToIndexFailed={({ index, averageItemLength }) =>
                    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false })
                }
                ListHeaderComponent={<TypingLine threadId={threadId} name={otherName} />}
                ListFooterComponent={<OlderStatus older={older} />}
                contentContainerStyle={styles.content}
                {...listProps}
            />
            {countAbove > 0 ? (
                <JumpButton
                    to="up"
                    label={t('chat.unread', { count: countAbove })}
                    onPress={showFirstUnread}
                />
            ) : null}
            {isAtLatest ? null : (
                <JumpButton
                    to="down"
                    label={
                        unreadCount > countAbove
                            ? t('chat.unread', { count: unreadCount - countAbove })
                            : t('chat.toLatest')
                    }
                    onPress={() => list.current.scrollToOffset({ offset: 0, animated: false })}
                />
            )}
        </View>
    );
};

const useStyles = themedStyles(({ size, space }) => ({
    frame: { flex: 1 },
    // The list is upside down, so its bottom padding lies at the top.
    content: {
        width: '100%',
        maxWidth: size.content,
        alignSelf: 'center',
        paddingHorizontal: space.lg,
        paddingBottom: space.lg,
    },
}));

export default MessageList;
