import { quantityOf, withinMonths } from '@damson/domain/measurements';
import { useTranslation } from 'react-i18next';

import Sparkline from '../../../components/chart/Sparkline';
import { Inline } from '../../../components/layout';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import useUnits from '../../../src/hooks/useUnits';
import { describeChange, describeOrigin } from '../../../src/i18n/readings';
import { themedStyles } from '../../../src/theme';

/** A site's latest value, with its change over the three months before, or else since the reading before. */
const SiteRow = ({ daily, today, onPress }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const units = useUnits();
    const latest = daily.at(-1);
    const quarter = withinMonths(daily, 3, latest.date);
    const recent = quarter.length > 1 ? quarter : daily.slice(-2);

    return (
        <Row
            title={t(`measurements.site.${latest.site}`)}
            detail={[describeChange(units, recent[0], latest, today), describeOrigin(latest)]
                .filter(Boolean)
                .join('\n')}
            trailing={
                <Inline>
                    <Sparkline points={recent} />
                    <Text variant="section" align="right" style={styles.value}>
                        {units.format(latest.value, quantityOf(latest.site))}
                    </Text>
                </Inline>
            }
            chevron={false}
            onPress={onPress}
        />
    );
};

const useStyles = themedStyles(({ scale }) => ({ value: { minWidth: 72 * scale } }));

export default SiteRow;
