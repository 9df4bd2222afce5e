import { matchesSearch } from '@damson/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/form/SearchField';
import { RowSlice } from '../../../components/RowGroup';
import { ListBody } from '../../../components/screen/bodies';
import Section from '../../../components/Section';
import { useUnreadCounts } from '../../../src/queries/threads';
import { themedStyles } from '../../../src/theme';
import ClientRow from './ClientRow';
import RosterTiles from './RosterTiles';
import { nameOf } from './wording';

const groupOf = client => client && (client.reasons.length > 0 ? 'needsYou' : 'onTrack');

/** `clients` come with those who need her first. */
const Roster = ({ clients, onRefresh }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const unread = useUnreadCounts();
    const [search, setSearch] = useState('');
    const found = clients.filter(client => matchesSearch(nameOf(client), search));

    const renderClient = ({ item: client, index }) => {
        const group = groupOf(client);
        const isFirst = groupOf(found[index - 1]) !== group;
        return (
            <>
                {isFirst ? (
                    <View style={[styles.heading, index > 0 && styles.laterHeading]}>
                        <Section
                            title={t(`coaching.list.${group}`)}
                            note={found.filter(other => groupOf(other) === group).length}
                        />
                    </View>
                ) : null}
                <RowSlice isFirst={isFirst} isLast={groupOf(found[index + 1]) !== group}>
                    <ClientRow client={client} unread={unread.byClient[client.id]} />
                </RowSlice>
            </>
        );
    };

    return (
        <ListBody
            joined
            data={found}
            renderItem={renderClient}
            keyboardDismissMode="on-drag"
            onRefresh={onRefresh}
            ListHeaderComponent={
                <>
                    <RosterTiles clients={clients} unread={unread.total} />
                    <SearchField label={t('coaching.list.search')} value={search} onChange={setSearch} />
                </>
            }
            ListEmptyComponent={
                <EmptyState
                    icon="search-outline"
                    title={t('coaching.list.noMatch')}
                    message={t('coaching.list.noMatchDetail')}
                />
            }
        />
    );
};

const useStyles = themedStyles(({ space }) => ({
    heading: { paddingBottom: space.md },
    laterHeading: { paddingTop: space.md },
}));

export default Roster;
