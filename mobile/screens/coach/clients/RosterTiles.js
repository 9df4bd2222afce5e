import { sumBy } from '@damson/domain/lists';
import { formatNumber } from '@damson/domain/numbers';
import { useTranslation } from 'react-i18next';

import { Inline } from '../../../components/layout';
import StatTile from '../../../components/StatTile';
import { useTheme } from '../../../src/theme';

/** With large text, three tiles would fill the screen, so the counts are left to the headings and the tab. */
const RosterTiles = ({ clients, unread }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const due = sumBy(clients, ({ week }) => week.due);
    const done = sumBy(clients, ({ week }) => week.done);
    const share =
        due > 0 ? t('common.amount.%', { amount: Math.round((done / due) * 100) }) : t('coaching.noFigure');

    return (
        <Inline wrap align="stretch">
            {isCramped ? null : (
                <StatTile
                    value={formatNumber(clients.length)}
                    label={t('coaching.list.clients', { count: clients.length })}
                />
            )}
            <StatTile value={share} label={t('coaching.list.done')} />
            {isCramped ? null : <StatTile value={formatNumber(unread)} label={t('coaching.list.unread')} />}
        </Inline>
    );
};

export default RosterTiles;
