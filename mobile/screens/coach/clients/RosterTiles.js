import { sumBy } from '@damson/domain/lists';
import { formatNumber } from '@damson/domain/numbers';
import { useTranslation } from 'react-i18next';
import { Inline } from '../../../components/layout';
import StatTile from '../../../components/StatTile';

const RosterTiles = ({ clients, unread }) => {
    const { t } = useTranslation();
    const due = sumBy(clients, ({ week }) => week.due);
    const done = sumBy(clients, ({ week }) => week.done);
    const share =
        due > 0
            ? t('common.amount.%', { amount: Math.round((done / due) * 100) })
            : t('coaching.list.nothingDue');

    return (
        <Inline wrap align="stretch">
            <StatTile
                value={formatNumber(clients.length)}
                label={t('coaching.list.clients', { count: clients.length })}
            />
            <StatTile value={share} label={t('coaching.list.done')} />
            <StatTile value={formatNumber(unread)} label={t('coaching.list.unread')} />
        </Inline>
    );
};

export default RosterTiles;
