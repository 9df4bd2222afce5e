import { matchesSearch } from '@damson/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchField from '../../../components/form/SearchField';
import GroupedRow from '../../../components/GroupedRow';
import { ListBody } from '../../../components/screen/bodies';
import { useUnreadCounts } from '../../../src/queries/threads';
import UnconfirmedNotice from '../../common/settings/UnconfirmedNotice';
import ClientRow from './ClientRow';
import NoMatch from './NoMatch';
import RosterTiles from './RosterTiles';
import { nameOf } from './wording';

const groupOf = client => (client.reasons.length > 0 ? 'needsYou' : 'onTrack');

/** `clients` come with those who need her first. */
const Roster = ({ clients, onRefresh }) => {
    const { t } = useTranslation();
    const unread = useUnreadCounts();
    const [search, setSearch] = useState('');
    const found = clients.filter(client => matchesSearch(nameOf(client), search));

    const headingOf = first => ({
        title: t(`coaching.list.${groupOf(first)}`),
        note: found.filter(client => groupOf(client) === groupOf(first)).length,
    });

    return (
        <ListBody
            joined
            data={found}
            renderItem={({ item, index }) => (
                <GroupedRow items={found} index={index} groupOf={groupOf} headingOf={headingOf}>
                    <ClientRow client={item} unread={unread.byClient[item.id]} />
                </GroupedRow>
            )}
            keyboardDismissMode="on-drag"
            onRefresh={onRefresh}
            ListHeaderComponent={
                <>
                    <UnconfirmedNotice />
                    <RosterTiles clients={clients} unread={unread.total} />
                    <SearchField label={t('coaching.list.search')} value={search} onChange={setSearch} />
                </>
            }
            ListEmptyComponent={NoMatch}
        />
    );
};

export default Roster;
