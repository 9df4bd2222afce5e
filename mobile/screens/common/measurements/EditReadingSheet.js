import { quantityOf } from '@damson/domain/measurements';
import { day } from '@damson/domain/schemas/fields';
import { SITE_RANGES } from '@damson/domain/schemas/measurements';
import { typedNumberIn } from '@damson/domain/schemas/numbers';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Button from '../../../components/Button';
import FormField from '../../../components/form/FormField';
import FormFooter from '../../../components/form/FormFooter';
import NumberField from '../../../components/form/NumberField';
import { DateField } from '../../../components/form/pickerFields';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import { showProblem, showUndo } from '../../../src/banners';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import useToday from '../../../src/hooks/useToday';
import useUnits from '../../../src/hooks/useUnits';
import { describeOrigin } from '../../../src/i18n/readings';
import { useDailyReadings, useReadingActions } from '../../../src/queries/measurements';
import useConfirmReadings from './useConfirmReadings';

const EditReadingSheet = ({ clientId, reading, onClose }) => {
    const { site } = reading;
    const { t } = useTranslation();
    const units = useUnits();
    const today = useToday(clientId);
    const daily = useDailyReadings(clientId, site).items;
    const { correct, remove } = useReadingActions(clientId);
    const confirmReadings = useConfirmReadings();
    const sheet = useRef(null);

    const origin = describeOrigin(reading);
    const asText = value => units.toText(value, quantityOf(site));

    const form = useSchemaForm({
        schema: z.object({ date: day, value: typedNumberIn(SITE_RANGES[site], { units: units.system }) }),
        defaultValues: { date: reading.date, value: asText(reading.value) },
        onSubmit: async ({ date, value: typed }) => {
            // The field shows a rounded value, which must not replace the stored one unless she changed it.
            const isSameValue = asText(typed) === asText(reading.value);
            const entry = { site, date, value: isSameValue ? reading.value : typed };
            const others = daily.filter(other => other.id !== reading.id);

            if (isSameValue && date === reading.date) {
                sheet.current.close();
            } else if (isSameValue || (await confirmReadings([entry], { [site]: others }))) {
                const undo = await correct(reading, entry);
                await new Promise(closed => sheet.current.close(closed));
                showUndo(t('measurements.changed'), undo);
            }
        },
    });

    const removeReading = () =>
        remove(reading).then(undo => showUndo(t('measurements.deleted'), undo), showProblem);

    return (
        <Sheet
            ref={sheet}
            title={t('measurements.form.edit')}
            hasChanges={form.isDirty}
            onClose={onClose}
            footer={
                <FormFooter
                    form={form}
                    beside={
                        <Button
                            grow
                            variant="danger"
                            label={t('common.delete')}
                            onPress={() => sheet.current.close(removeReading)}
                        />
                    }
                />
            }
        >
            <Notice message={reading.pending?.refusal?.message} />
            <FormField
                form={form}
                name="date"
                as={DateField}
                label={t('measurements.form.date')}
                today={today}
                max={today}
            />
            <FormField
                form={form}
                name="value"
                as={NumberField}
                label={t(`measurements.site.${site}`)}
                unit={units.name(quantityOf(site))}
                hint={origin ? t('measurements.form.importNote', { origin }) : null}
                onSubmitEditing={form.submit}
            />
        </Sheet>
    );
};

export default EditReadingSheet;
