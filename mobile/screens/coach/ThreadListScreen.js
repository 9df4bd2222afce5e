import { matchesSearch } from '@damson/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/form/SearchField';
import Loadable from '../../components/Loadable';
import { RowSlice } from '../../components/RowGroup';
import { ListBody } from '../../components/screen/bodies';
import Screen from '../../components/screen/Screen';
import { useMe } from '../../src/context/MeContext';
import useToday from '../../src/hooks/useToday';
import { useThreads } from '../../src/queries/threads';
import ThreadRow from '../common/chat/ThreadRow';
import InviteSheet from './InviteSheet';

const ThreadListScreen = () => {
    const { t } = useTranslation();
    const today = useToday(useMe().id);
    const threads = useThreads();
    const [search, setSearch] = useState('');
    const [isInviting, setIsInviting] = useState(false);

    const hasClients = threads.items.length > 0;
    const matching = threads.items.filter(thread => matchesSearch(thread.name ?? '', search));

    const whyEmpty = hasClients
        ? { icon: 'search-outline', ...t('chat.threads.noMatch', { returnObjects: true }) }
        : {
              icon: 'chatbubbles-outline',
              ...t('chat.threads.empty', { returnObjects: true }),
              action: { label: t('chat.threads.invite'), onPress: () => setIsInviting(true) },
          };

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
                ListEmptyComponent={
                    <Loadable of={threads}>
                        <EmptyState {...whyEmpty} />
                    </Loadable>
                }
                renderItem={({ item, index }) => (
                    <RowSlice isFirst={index === 0} isLast={index === matching.length - 1}>
                        <ThreadRow thread={item} today={today} />
                    </RowSlice>
                )}
            />
            {isInviting ? <InviteSheet onClose={() => setIsInviting(false)} /> : null}
        </Screen>
    );
};

export default ThreadListScreen;
