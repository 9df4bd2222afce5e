import { timeIn } from '@damson/domain/dates';
import { typedLogDetails } from '@damson/domain/schemas/logDetails';
import { minutesOf } from '@damson/domain/workoutLogs';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import FormField from '../../../components/form/FormField';
import FormFooter from '../../../components/form/FormFooter';
import NumberField from '../../../components/form/NumberField';
import { DateField, TimeField } from '../../../components/form/pickerFields';
import { Inline } from '../../../components/layout';
import Sheet from '../../../components/Sheet';
import { useMe } from '../../../src/context/MeContext';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import useToday from '../../../src/hooks/useToday';
import FeedbackFields from './FeedbackFields';
import { nameLog } from './wording';

const UsualActivities = ({ value, onChange }) => {
    const { t } = useTranslation();
    return (
        <Inline wrap role="radiogroup">
            {t('training.activity.usual', { returnObjects: true }).map(name => (
                <Chip
                    key={name}
                    role="radio"
                    label={name}
                    chosen={name === value}
                    onPress={() => onChange(name)}
                />
            ))}
        </Inline>
    );
};

/** All of a log but its sets: those of `log`, or of a new activity. `onSaved` runs once the sheet has gone. */
const LogDetailsSheet = ({ title, log, onSave, onSaved, onClose }) => {
    const { t } = useTranslation();
    const { id, timeZone } = useMe();
    const today = useToday(id);
    const sheet = useRef(null);

    const form = useSchemaForm({
        schema: typedLogDetails({ log, timeZone, clock: () => new Date().toISOString() }),
        defaultValues: {
            title: log ? nameLog(log) : '',
            minutes: log ? String(minutesOf(log)) : '',
            date: log?.date ?? today,
            time: log ? timeIn(timeZone, log.startedAt) : null,
            effort: log?.effort ?? null,
            pain: log?.pain ?? false,
            note: log?.note ?? '',
        },
        onSubmit: async fields => {
            await onSave(fields);
            sheet.current.close(onSaved);
        },
    });

    return (
        <Sheet
            ref={sheet}
            title={title}
            hasChanges={form.isDirty}
            footer={<FormFooter form={form} />}
            onClose={onClose}
        >
            {log ? null : <FormField form={form} name="title" as={UsualActivities} />}
            <Inline wrap gap="md" align="flex-start">
                <FormField form={form} name="title" grow label={t('training.activity.name')} />
                <FormField
                    form={form}
                    name="minutes"
                    as={NumberField}
                    grow
                    whole
                    label={t('training.activity.minutes')}
                />
            </Inline>
            <Inline wrap gap="md" align="flex-start">
                <FormField
                    form={form}
                    name="date"
                    as={DateField}
                    grow
                    today={today}
                    max={today}
                    label={t('training.activity.day')}
                />
                <FormField form={form} name="time" as={TimeField} grow label={t('training.activity.time')} />
            </Inline>
            <FeedbackFields form={form} />
        </Sheet>
    );
};

export default LogDetailsSheet;
