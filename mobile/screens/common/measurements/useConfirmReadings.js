import { isFarFrom, quantityOf, readingNear } from '@damson/domain/measurements';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../src/hooks/useConfirm';
import useUnits from '../../../src/hooks/useUnits';
import { formatDate } from '../../../src/i18n/dates';

/** Gives `(entries, dailyBySite)`, which asks about any that are far from her last, and gives whether to save. */
const useConfirmReadings = () => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const units = useUnits();

    const doubtAbout = ({ site, date, value }, daily) => {
        const last = readingNear(daily, date);
        return last && isFarFrom(last, value)
            ? t('measurements.doubt.line', {
                  site: t(`measurements.site.${site}`),
                  amount: units.format(value, quantityOf(site)),
                  last: units.format(last.value, quantityOf(site)),
                  date: formatDate(last.date, 'dayAndMonth'),
              })
            : [];
    };

    return async (entries, dailyBySite) => {
        const doubts = entries.flatMap(entry => doubtAbout(entry, dailyBySite[entry.site]));
        return (
            doubts.length === 0 ||
            confirm({
                title: t('measurements.doubt.title'),
                message: doubts.join('\n'),
                confirmLabel: t('measurements.doubt.confirm'),
                cancelLabel: t('measurements.doubt.cancel'),
            })
        );
    };
};

export default useConfirmReadings;
