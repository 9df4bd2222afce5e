import { formatNumber } from '@damson/domain/numbers';
import { MACROS } from '@damson/domain/schemas/nutrition';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { Column, Inline } from '../../../components/layout';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { themedStyles } from '../../../src/theme';
import CalorieRing from './CalorieRing';
import { formatAmount, NUTRIENT_TONES } from './wording';

const MacroBar = ({ macro, amount, target }) => {
    const { t } = useTranslation();
    const name = t(`nutrition.nutrient.${macro}`);

    const describe = () =>
        target
            ? t('nutrition.againstTarget', {
                  amount: formatNumber(amount),
                  target: formatAmount(target[macro], macro),
              })
            : formatAmount(amount, macro);

    return (
        <Column gap="xs">
            <Inline accessible spread wrap gap="xs">
                <Text variant="row">{name}</Text>
                <Text variant="detail" tone="soft">
                    {amount === null ? t('nutrition.notEntered') : describe()}
                </Text>
            </Inline>
            {target ? (
                <ProgressBar fraction={amount / target[macro]} label={name} tone={NUTRIENT_TONES[macro]} />
            ) : null}
        </Column>
    );
};

const DaySummary = ({ totals, target }) => {
    const styles = useStyles();
    const { t } = useTranslation();

    return (
        <Card>
            <Inline wrap gap="lg" style={styles.figures}>
                <CalorieRing kcal={totals.kcal} target={target?.kcal} />
                <Column style={styles.macros}>
                    {MACROS.map(macro => (
                        <MacroBar key={macro} macro={macro} amount={totals[macro]} target={target} />
                    ))}
                </Column>
            </Inline>
            {totals.incomplete > 0 ? (
                <Text variant="detail" tone="soft">
                    {t('nutrition.incomplete', { count: totals.incomplete })}
                </Text>
            ) : null}
        </Card>
    );
};

const useStyles = themedStyles(({ scale }) => ({
    figures: { justifyContent: 'center' },
    macros: { flexGrow: 1, flexShrink: 1, flexBasis: 136 * scale },
}));

export default DaySummary;
