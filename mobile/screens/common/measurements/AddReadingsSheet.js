import { day } from '@damson/domain/schemas/fields';
import { SITE_RANGES, SITES } from '@damson/domain/schemas/measurements';
import { typedNumberIn } from '@damson/domain/schemas/numbers';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Button from '../../../components/Button';
import FormField from '../../../components/form/FormField';
import FormFooter from '../../../components/form/FormFooter';
import { DateField } from '../../../components/form/pickerFields';
import Sheet from '../../../components/Sheet';
import { showUndo } from '../../../src/banners';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import useToday from '../../../src/hooks/useToday';
import useUnits from '../../../src/hooks/useUnits';
import { useReadingActions, useRecentReadings } from '../../../src/queries/measurements';
import SiteField from './SiteField';
import useConfirmReadings from './useConfirmReadings';

const perSite = valueOf => Object.fromEntries(SITES.map(site => [site, valueOf(site)]));

/** Opens on `site` alone, ready to type, or without one on every site. */
const AddReadingsSheet = ({ clientId, site: firstSite, onClose }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const today = useToday(clientId);
    const { daily } = useRecentReadings(clientId);
    const { add } = useReadingActions(clientId);
    const confirmReadings = useConfirmReadings();
    const sheet = useRef(null);
    const [sites, setSites] = useState(firstSite ? [firstSite] : SITES);

    const form = useSchemaForm({
        schema: z
            .object({
                date: day,
                ...perSite(site => typedNumberIn(SITE_RANGES[site], { units: units.system, optional: true })),
            })
            .refine(values => SITES.some(site => values[site] !== null), {
                path: [sites[0]],
                error: t('measurements.form.nothingEntered'),
            }),
        defaultValues: { date: today, ...perSite(() => '') },
        onSubmit: async ({ date, ...values }) => {
            const entries = sites
                .filter(site => values[site] !== null)
                .map(site => ({ site, date, value: values[site] }));
            if (await confirmReadings(entries, daily)) {
                const undo = await add(entries);
                const site = t(`measurements.site.${entries[0].site}`);
                // Busy until the sheet has gone, so that a second tap cannot add them again.
                await new Promise(closed => sheet.current.close(closed));
                showUndo(t('measurements.saved', { count: entries.length, site }), undo);
            }
        },
    });

    return (
        <Sheet
            ref={sheet}
            title={t(`measurements.add.${sites.length === 1 ? firstSite : 'any'}`)}
            hasChanges={form.isDirty}
            onClose={onClose}
            footer={<FormFooter form={form} />}
        >
            <FormField
                form={form}
                name="date"
                as={DateField}
                label={t('measurements.form.date')}
                today={today}
                max={today}
            />
            {sites.map(site => (
                <FormField
                    key={site}
                    form={form}
                    name={site}
                    as={SiteField}
                    site={site}
                    last={daily[site].at(-1)}
                    today={today}
                    autoFocus={site === firstSite}
                    onSubmitEditing={sites.length === 1 ? form.submit : undefined}
                />
            ))}
            {sites.length === 1 ? (
                <Button
                    variant="plain"
                    icon="add"
                    label={t('measurements.form.moreSites')}
                    onPress={() => setSites([...new Set([firstSite, ...SITES])])}
                />
            ) : null}
        </Sheet>
    );
};

export default AddReadingsSheet;
