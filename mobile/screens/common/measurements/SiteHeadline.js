import { quantityOf, waistToHeight } from '@damson/domain/measurements';
import { weeklyRate } from '@damson/domain/trend';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Inline } from '../../../components/layout';
import Text from '../../../components/Text';
import useUnits from '../../../src/hooks/useUnits';
import { timeSince } from '../../../src/i18n/dates';
import { describeOrigin } from '../../../src/i18n/readings';
import { useClient } from '../../../src/queries/roster';
import { useTheme } from '../../../src/theme';
import ChangePill from './ChangePill';

const Detail = ({ children }) =>
    children ? (
        <Text variant="detail" tone="soft">
            {children}
        </Text>
    ) : null;

/** The latest reading, and beside it the weekly rate of the `trend` or else the change over `shown`. */
const SiteHeadline = ({ clientId, latest, shown, trend, today }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const units = useUnits();
    const heightCm = useClient(clientId)?.heightCm;

    const { site } = latest;
    const quantity = quantityOf(site);
    const unit = units.name(quantity);
    const ratio = site === 'waist' ? waistToHeight(latest.value, heightCm) : null;
    const change = shown.length > 1 ? latest.value - shown[0].value : null;

    return (
        <Inline spread wrap align="flex-start">
            <View accessible>
                <Detail>
                    {t('measurements.chart.latest', {
                        site: t(`measurements.site.${site}`),
                        when: timeSince(latest.date, today),
                    })}
                </Detail>
                <Inline align="baseline" gap="xs">
                    <Text variant="figure">
                        {units.format(latest.value, quantity).replace(unit, '').trim()}
                    </Text>
                    <Text variant="row" tone="soft">
                        {unit}
                    </Text>
                </Inline>
                <Detail>{describeOrigin(latest)}</Detail>
            </View>
            <Column gap="xs" align={isCramped ? 'flex-start' : 'flex-end'}>
                <ChangePill
                    clientId={clientId}
                    site={site}
                    weekly={Boolean(trend)}
                    change={trend ? weeklyRate(trend) : change}
                />
                <Detail>
                    {trend
                        ? t('measurements.chart.trend', {
                              amount: units.format(trend.at(-1).value, quantity, 1),
                          })
                        : null}
                </Detail>
                <Detail>{ratio ? t('measurements.ratio', { ratio: ratio.toFixed(2) }) : null}</Detail>
            </Column>
        </Inline>
    );
};

export default SiteHeadline;
