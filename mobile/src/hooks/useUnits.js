import { formatNumber, roundTo } from '@damson/domain/numbers';
import { fromMetric, unitOf } from '@damson/domain/units';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../context/MeContext';

/** Shows metric values in the viewer's units. A quantity is 'mass', 'length' or 'percent'. */
const useUnits = () => {
    const { units } = useMe();
    const { t } = useTranslation();

    return useMemo(() => {
        const convert = (value, quantity) => fromMetric(value, quantity, units);
        return {
            system: units,
            convert,
            /** 'lb' */
            name: quantity => t(`common.unit.${unitOf(quantity, units)}`),
            /** '12.5 lb'. Two decimals keep what she typed, such as 1.25 kg; a converted value gets one. */
            format: (value, quantity, decimals) => {
                const shown = convert(value, quantity);
                const wasTyped = Math.abs(shown - roundTo(shown, 2)) < 1e-9;
                const amount = formatNumber(shown, decimals ?? (wasTyped ? 2 : 1));
                return t(`common.amount.${unitOf(quantity, units)}`, { amount });
            },
            /** '12.5', for a text field. */
            toText: (value, quantity) => (value == null ? '' : String(roundTo(convert(value, quantity), 2))),
        };
    }, [units, t]);
};

export default useUnits;
