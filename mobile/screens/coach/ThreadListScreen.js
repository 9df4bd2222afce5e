import { sortBy } from '@damson/domain/lists';
import { matchesSearch } from '@damson/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/form/SearchField';
import GroupedRow from '../../components/GroupedRow';
import Loadable from '../../components/Loadable';
import { ListBody } from '../../components/screen/bodies';
import Screen from '../../components/screen/Screen';
import { useMe } from '../../src/context/MeContext';
import useToday from '../../src/hooks/useToday';
import { useThreads } from '../../src/queries/threads';
import NoMatch from './clients/NoMatch';
import InviteSheet from './invite/InviteSheet';
import ThreadRow from './ThreadRow';

const isRead = thread => thread.unread === 0;

const ThreadListScreen = () => {
    const { t } = useTranslation();
    const today = useToday(useMe().id);
    const threads = useThreads();
    const [search, setSearch] = useState('');
    const [isInviting, setIsInviting] = useState(false);

    const hasClients = threads.items.length > 0;
    const matching = sortBy(
        threads.items.filter(thread => matchesSearch(thread.name ?? '', search)),
        isRead,
    );
    const hasUnread = !matching.every(isRead);
    const headingOf = thread =>
        hasUnread ? { title: t(isRead(thread) ? 'chat.threads.others' : 'chat.threads.unread') } : null;

    const noClients = (
        <Loadable of={threads}>
            <EmptyState
                icon="chatbubbles-outline"
                action={{ label: t('accounts.invite.title'), onPress: () => setIsInviting(true) }}
                {...t('chat.threads.empty', { returnObjects: true })}
            />
        </Loadable>
    );

    return (
        <Screen title={t('common.tab.Chat')}>
            <ListBody
                joined
                data={matching}
                onRefresh={threads.refetch}
                ListHeaderComponent={
                    hasClients ? (
                        <SearchField label={t('chat.threads.search')} value={search} onChange={setSearch} />
                    ) : null
                }
                ListEmptyComponent={hasClients ? <NoMatch /> : noClients}
                renderItem={({ item, index }) => (
                    <GroupedRow items={matching} index={index} groupOf={isRead} headingOf={headingOf}>
                        <ThreadRow thread={item} today={today} />
                    </GroupedRow>
                )}
            />
            {isInviting ? <InviteSheet onClose={() => setIsInviting(false)} /> : null}
        </Screen>
    );
};

export default ThreadListScreen;
