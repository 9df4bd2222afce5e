import { gramsOf, nutrientsOf, PORTION_COUNT, SERVING_GRAMS } from '@damson/domain/foods';
import { clamp, formatNumber } from '@damson/domain/numbers';
import { typedNumberIn } from '@damson/domain/schemas/numbers';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Stepper from '../../../components/form/Stepper';
import { Column, Inline } from '../../../components/layout';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import { describeMacros, formatAmount } from '../../common/nutrition/wording';

const GRAM = { grams: 1 };
const GRAMS_PER_OUNCE = 28.35;

/** How much of one food. It has `onRemove` when the food is in the meal already. */
const ServingSheet = ({ serving: { food, ...first }, onChoose, onRemove, onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);
    const [portion, setPortion] = useState(first.portion);
    const [text, setText] = useState(String(first.count));
    const ounce = useMe().units === 'imperial' && {
        name: t('nutrition.serving.ounce'),
        grams: GRAMS_PER_OUNCE,
    };

    const [range, step] = portion === GRAM ? [SERVING_GRAMS, 10] : [PORTION_COUNT, 0.5];
    const { data: count = 0, error } = typedNumberIn(range).safeParse(text);
    const serving = { food, portion, count };
    const figures = nutrientsOf([serving]);

    const choosePortion = next => {
        setText(String(next === GRAM ? Math.round(gramsOf(serving)) : 1));
        setPortion(next);
    };

    const finish = change => {
        change();
        sheet.current.close();
    };

    const footer = (
        <Inline wrap gap="md">
            {onRemove ? (
                <Button grow variant="danger" label={t('common.remove')} onPress={() => finish(onRemove)} />
            ) : null}
            <Button
                grow
                label={t(onRemove ? 'common.done' : 'nutrition.serving.add')}
                disabled={Boolean(error)}
                onPress={() => finish(() => onChoose(serving))}
            />
        </Inline>
    );

    return (
        <Sheet ref={sheet} title={food.name} footer={footer} onClose={onClose}>
            <Inline wrap role="radiogroup" aria-label={t('nutrition.serving.portion')}>
                {[...food.portions, ounce, GRAM].filter(Boolean).map(option => (
                    <Chip
                        key={option.name ?? option.grams}
                        role="radio"
                        label={t(option === GRAM ? 'nutrition.serving.grams' : 'nutrition.serving.option', {
                            name: option.name,
                            grams: formatNumber(option.grams),
                        })}
                        chosen={option.name === portion.name}
                        onPress={() => choosePortion(option)}
                    />
                ))}
            </Inline>
            <Inline>
                <Stepper
                    label={t('nutrition.serving.amount')}
                    unit={portion.name ?? t('nutrition.serving.grams')}
                    whole={range.whole}
                    value={text}
                    error={error?.issues[0].message}
                    onChange={setText}
                    onStep={direction =>
                        setText(String(clamp((Math.round(count / step) + direction) * step, step, range.max)))
                    }
                />
            </Inline>
            <Column accessible aria-live="polite" align="center" gap="xs">
                <Text variant="strong">{formatAmount(figures.kcal, 'kcal')}</Text>
                <Text tone="soft" align="center">
                    {describeMacros(figures)}
                </Text>
            </Column>
        </Sheet>
    );
};

export default ServingSheet;
