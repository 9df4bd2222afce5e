import { quantityOf } from '@damson/domain/measurements';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import NumberField from '../../../components/form/NumberField';
import Text from '../../../components/Text';
import useUnits from '../../../src/hooks/useUnits';
import { describeLast } from '../../../src/i18n/readings';
import { themedStyles } from '../../../src/theme';

/** A site's input, with her `last` reading and how to take the next. */
const SiteField = ({ site, last, today, ...input }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const units = useUnits();
    const name = t(`measurements.site.${site}`);

    return (
        <View style={styles.field}>
            <View style={styles.line}>
                <View style={styles.words}>
                    <Text aria-hidden variant="strong">
                        {name}
                    </Text>
                    {last ? <Text variant="detail">{describeLast(units, last, today)}</Text> : null}
                </View>
                <View style={styles.input}>
                    <NumberField aria-label={name} unit={units.name(quantityOf(site))} {...input} />
                </View>
            </View>
            <Text variant="detail" tone="soft">
                {t(`measurements.how.${site}`)}
            </Text>
        </View>
    );
};

const useStyles = themedStyles(({ colors, isCramped, scale, space }) => ({
    field: { paddingTop: space.md, gap: space.xs, borderTopWidth: 1, borderTopColor: colors.line },
    line: { flexDirection: isCramped ? 'column' : 'row', gap: space.sm },
    words: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 2 },
    input: { width: isCramped ? '100%' : 124 * scale },
}));

export default SiteField;
