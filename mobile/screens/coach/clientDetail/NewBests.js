import { dayIn } from '@damson/domain/dates';
import { lookBackFrom } from '@damson/domain/roster';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import useToday from '../../../src/hooks/useToday';
import { useBestBadges } from '../../../src/queries/badges';
import { nameSome } from '../clients/wording';

const NewBests = ({ client: { id: clientId, timeZone } }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const since = lookBackFrom(useToday(clientId));
    const badges = useBestBadges(clientId);
    const bests = badges.items.filter(({ earnedAt }) => dayIn(timeZone, earnedAt) >= since);

    // A very good week can fill more than a page.
    const mayBeMore = badges.hasMore && bests.length === badges.items.length;
    const loadMore = useEffectEvent(badges.loadMore);
    useEffect(() => {
        if (mayBeMore) {
            loadMore();
        }
    }, [mayBeMore, bests.length]);

    return bests.length > 0 ? (
        <RowGroup>
            <Row
                title={t('coaching.client.bests', { count: bests.length })}
                detail={nameSome([...new Set(bests.map(badge => badge.detail.exerciseName))])}
                icon="trophy-outline"
                iconTone="warning"
                onPress={() => navigation.navigate('BestBadges', { clientId })}
            />
        </RowGroup>
    ) : null;
};

export default NewBests;
