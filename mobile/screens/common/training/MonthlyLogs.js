import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import GroupedRow from '../../../components/GroupedRow';
import Loadable from '../../../components/Loadable';
import Notice from '../../../components/Notice';
import { ListBody } from '../../../components/screen/bodies';
import { formatDate } from '../../../src/i18n/dates';
import { useRefreshClient } from '../../../src/queries/records';
import { themedStyles } from '../../../src/theme';

const monthOf = log => log.date.slice(0, 7);

const headingOf = log => ({ title: formatDate(log.date, 'monthAndYear') });

/** A paged list of `logs` under their months, with `header` above them or `empty` in their place. */
const MonthlyLogs = ({ clientId, logs, header, empty, renderRow }) => {
    const styles = useStyles();
    const { t } = useTranslation();

    const renderItem = ({ item, index }) => (
        <GroupedRow items={logs.items} index={index} groupOf={monthOf} headingOf={headingOf}>
            {renderRow(item)}
        </GroupedRow>
    );

    const footer = (
        <View style={styles.footer}>
            {logs.isPartial ? (
                <Notice
                    tone="soft"
                    icon="cloud-offline-outline"
                    message={t('training.history.partial')}
                    action={{ label: t('common.retry'), onPress: logs.refetch }}
                />
            ) : null}
            {logs.hasMore ? (
                <Button variant="plain" label={t('training.history.older')} onPress={logs.loadMore} />
            ) : null}
        </View>
    );

    return (
        <ListBody
            joined
            data={logs.items}
            renderItem={renderItem}
            ListHeaderComponent={logs.items.length > 0 ? header : null}
            ListEmptyComponent={<Loadable of={logs}>{empty}</Loadable>}
            ListFooterComponent={footer}
            onEndReached={logs.loadMore}
            onRefresh={useRefreshClient(clientId)}
        />
    );
};

const useStyles = themedStyles(({ space }) => ({
    footer: { marginTop: space.xl },
}));

export default MonthlyLogs;
