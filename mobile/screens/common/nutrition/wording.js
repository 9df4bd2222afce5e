import { gramsOf } from '@damson/domain/foods';
import { isBlank } from '@damson/domain/meals';
import { formatNumber } from '@damson/domain/numbers';
import { MACROS } from '@damson/domain/schemas/nutrition';
import { t } from 'i18next';

import { joinDetails } from '../../../src/i18n/details';

export const NUTRIENT_TONES = { kcal: 'primary', proteinG: 'success', carbsG: 'accent', fatG: 'warning' };

export const unitOf = nutrient => t(nutrient === 'kcal' ? 'nutrition.unit.kcal' : 'nutrition.unit.grams');

/** '1,750 kcal' or '30 g'. */
export const formatAmount = (amount, nutrient, decimals) =>
    t('nutrition.amount', { amount: formatNumber(amount, decimals), unit: unitOf(nutrient) });

/** '30 g protein', or nothing when it is blank. */
export const describeMacro = (figures, macro) =>
    isBlank(figures[macro])
        ? null
        : t(`nutrition.macroAmount.${macro}`, { amount: formatNumber(figures[macro]) });

export const describeMacros = figures => joinDetails(...MACROS.map(macro => describeMacro(figures, macro)));

/** '380 kcal · 30 g protein'. */
export const describeBriefly = figures =>
    joinDetails(formatAmount(figures.kcal, 'kcal'), describeMacro(figures, 'proteinG'));

/** '2 × slice (72 g)', or '150 g' when she weighed it. */
export const describeServing = serving =>
    t(serving.portion.name ? 'nutrition.serving.counted' : 'nutrition.serving.weighed', {
        amount: formatNumber(serving.count, 2),
        portion: serving.portion.name,
        grams: formatNumber(gramsOf(serving)),
    });
