import { formatNumber } from '@damson/domain/numbers';
import { amountOn, dailyMean } from '@damson/domain/nutritionWeek';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import { Inline } from '../../../components/layout';
import Text from '../../../components/Text';
import { formatDate } from '../../../src/i18n/dates';
import { themedStyles, useTheme } from '../../../src/theme';
import { formatAmount, NUTRIENT_TONES, unitOf } from './wording';

/** One nutrient over seven days. Each day has its own target line, since the target may have changed. */
const WeekBars = ({ days, nutrient, today }) => {
    const styles = useStyles();
    const { colors, isCramped } = useTheme();
    const { t } = useTranslation();
    const { mean, count } = dailyMean(days, nutrient, today);
    const { target } = days.at(-1);
    const highest = Math.max(1, ...days.flatMap(day => [day.totals[nutrient], day.target?.[nutrient] ?? 0]));
    const heightOf = amount => `${(amount / highest) * 100}%`;

    const speak = day => {
        const amount = amountOn(day, nutrient);
        return t(day.target ? 'nutrition.week.barWithTarget' : 'nutrition.week.bar', {
            day: formatDate(day.date, 'weekday'),
            amount: amount === null ? t('nutrition.notEntered') : formatAmount(amount, nutrient),
            target: day.target && formatAmount(day.target[nutrient], nutrient),
        });
    };

    return (
        <Card>
            <Inline spread wrap align="flex-start">
                <View accessible style={styles.headline}>
                    <Text variant="row">{t(`nutrition.nutrient.${nutrient}`)}</Text>
                    {mean === null ? null : (
                        <Inline align="baseline" gap="xs">
                            <Text variant="display">{formatNumber(mean)}</Text>
                            <Text tone="soft">{unitOf(nutrient)}</Text>
                        </Inline>
                    )}
                    <Text variant="detail" tone="soft">
                        {mean === null ? t('nutrition.notEntered') : t('nutrition.week.meanOf', { count })}
                    </Text>
                </View>
                {target ? (
                    <Inline style={styles.headline}>
                        <View style={[styles.line, styles.key]} />
                        <Text variant="detail" tone="soft">
                            {t('nutrition.week.target', { amount: formatAmount(target[nutrient], nutrient) })}
                        </Text>
                    </Inline>
                ) : null}
            </Inline>
            <View style={styles.days}>
                {days.map(day => (
                    <View key={day.date} accessible role="img" aria-label={speak(day)} style={styles.day}>
                        <View style={styles.plot}>
                            <View
                                style={[
                                    styles.bar,
                                    {
                                        height: heightOf(day.totals[nutrient]),
                                        backgroundColor: colors[NUTRIENT_TONES[nutrient]],
                                    },
                                    day.date === today && styles.unfinished,
                                ]}
                            />
                            {day.target ? (
                                <View
                                    style={[
                                        styles.line,
                                        styles.target,
                                        { bottom: heightOf(day.target[nutrient]) },
                                    ]}
                                />
                            ) : null}
                        </View>
                        <Text variant="caption" tone={day.date === today ? 'text' : 'soft'} align="center">
                            {formatDate(day.date, 'weekdayShort').slice(0, isCramped ? 1 : undefined)}
                        </Text>
                        {isCramped || amountOn(day, nutrient) === null ? null : (
                            <Text variant="caption" align="center" numberOfLines={1} adjustsFontSizeToFit>
                                {formatNumber(day.totals[nutrient])}
                            </Text>
                        )}
                    </View>
                ))}
            </View>
        </Card>
    );
};

const useStyles = themedStyles(({ colors, space }) => ({
    headline: { flexShrink: 1 },
    days: { flexDirection: 'row', marginTop: space.xs },
    day: { flex: 1, gap: space.xs },
    plot: {
        height: 104,
        alignItems: 'center',
        justifyContent: 'flex-end',
        borderBottomWidth: 1,
        borderBottomColor: colors.line,
    },
    bar: { width: '56%', borderTopLeftRadius: 6, borderTopRightRadius: 6 },
    unfinished: { opacity: 0.6 },
    line: { height: 2, backgroundColor: colors.outline },
    key: { width: space.lg },
    target: { position: 'absolute', left: 2, right: 2 },
}));

export default WeekBars;
