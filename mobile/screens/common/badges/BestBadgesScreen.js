import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { RowSlice } from '../../../components/RowGroup';
import { ListBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import { useBestBadges } from '../../../src/queries/badges';
import BestBadgeRow from './BestBadgeRow';

const BestBadgesScreen = ({ route }) => {
    const { clientId } = route.params;
    const { t } = useTranslation();
    const { items, error, refetch, loadMore } = useBestBadges(clientId);

    const olderMissing = (
        <Notice
            tone="soft"
            icon="cloud-offline-outline"
            message={t('badges.olderMissing')}
            action={{ label: t('common.retry'), onPress: refetch }}
        />
    );

    return (
        <Screen clientId={clientId} title={t('badges.bests')}>
            <ListBody
                joined
                data={items}
                onEndReached={loadMore}
                onRefresh={refetch}
                ListHeaderComponent={error ? olderMissing : null}
                renderItem={({ item, index }) => (
                    <RowSlice isFirst={index === 0} isLast={index === items.length - 1}>
                        <BestBadgeRow badge={item} />
                    </RowSlice>
                )}
            />
        </Screen>
    );
};

export default BestBadgesScreen;
