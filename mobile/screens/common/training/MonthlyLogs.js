import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import Loadable from '../../../components/Loadable';
import Notice from '../../../components/Notice';
import { RowSlice } from '../../../components/RowGroup';
import { ListBody } from '../../../components/screen/bodies';
import Text from '../../../components/Text';
import { formatDate } from '../../../src/i18n/dates';
import { useRefreshClient } from '../../../src/queries/records';
import { themedStyles } from '../../../src/theme';

const monthOf = log => log?.date.slice(0, 7);

/** A paged list of `logs` under their months, with `header` above them or `empty` in their place. */
const MonthlyLogs = ({ clientId, logs, header, empty, renderRow }) => {
    const styles = useStyles();
    const { t } = useTranslation();

    const renderItem = ({ item, index }) => {
        const [isFirst, isLast] = [-1, 1].map(
            offset => monthOf(logs.items[index + offset]) !== monthOf(item),
        );
        return (
            <>
                {isFirst ? (
                    <Text role="heading" variant="section" style={[styles.month, index > 0 && styles.apart]}>
                        {formatDate(item.date, 'monthAndYear')}
                    </Text>
                ) : null}
                <RowSlice isFirst={isFirst} isLast={isLast}>
                    {renderRow(item)}
                </RowSlice>
            </>
        );
    };

    const footer = (
        <View style={styles.apart}>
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
    month: { marginBottom: space.md },
    apart: { marginTop: space.xl },
}));

export default MonthlyLogs;
