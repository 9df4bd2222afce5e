import { HABIT_KINDS } from '@damson/domain/schemas/habits';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import FieldFrame from '../../../components/form/FieldFrame';
import FormField from '../../../components/form/FormField';
import FormFooter from '../../../components/form/FormFooter';
import NumberField from '../../../components/form/NumberField';
import { TimeField } from '../../../components/form/pickerFields';
import SegmentsField from '../../../components/form/SegmentsField';
import { Column, Inline } from '../../../components/layout';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import { useMe } from '../../../src/context/MeContext';
import { useServices } from '../../../src/context/ServicesContext';
import useLeaveGuard from '../../../src/hooks/useLeaveGuard';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import { newId } from '../../../src/ids';
import { useHabitActions, useHabits } from '../../../src/queries/habits';
import { habitFormSchema, READY_MADE, toFormValues } from './habitForm';
import WeekdaysField from './WeekdaysField';

const ReadyMadeHabits = ({ onChoose }) => {
    const { t } = useTranslation();
    return (
        <FieldFrame label={t('habits.editor.readyMade')}>
            <Inline wrap>
                {Object.entries(READY_MADE).map(([name, { icon, ...settings }]) => {
                    const habit = { ...settings, ...t(`habits.readyMade.${name}`, { returnObjects: true }) };
                    return (
                        <Chip key={name} icon={icon} label={habit.title} onPress={() => onChoose(habit)} />
                    );
                })}
            </Inline>
        </FieldFrame>
    );
};

const HabitEditorScreen = ({ route }) => {
    const { t } = useTranslation();
    const { clientId, habitId } = route.params;
    const habit = useHabits(clientId).items.find(({ id }) => id === habitId);
    const { save } = useHabitActions(clientId);
    const isHers = useMe().id === clientId;
    const canSetReminder = useServices().push && (isHers || !habit);
    const [draftId] = useState(newId);

    const form = useSchemaForm({
        schema: habitFormSchema,
        defaultValues: toFormValues(habit),
        onSubmit: values => save({ id: draftId, ...habit, ...values }).then(leave),
    });
    const leave = useLeaveGuard(form.isDirty);

    // She keeps the days and the time that she chose herself.
    const suggestedTime = useRef(null);
    const startFrom = idea => {
        const { days, reminderTime } = form.getValues();
        const herOwn = reminderTime === suggestedTime.current ? { days } : { days, reminderTime };
        suggestedTime.current = idea.reminderTime ?? null;
        form.reset(toFormValues({ ...idea, ...herOwn }), { keepDefaultValues: true });
    };

    return (
        <Screen
            clientId={clientId}
            title={t(habit ? 'habits.editor.edit' : 'habits.editor.new')}
            footer={<FormFooter form={form} label={t('habits.editor.save')} />}
        >
            <ScrollBody>
                <Column gap="xl">
                    {habit ? null : <ReadyMadeHabits onChoose={startFrom} />}
                    <FormField form={form} name="title" label={t('habits.editor.name')} />
                    <FormField
                        form={form}
                        name="kind"
                        as={SegmentsField}
                        label={t('habits.editor.kind')}
                        options={HABIT_KINDS.map(value => ({ value, label: t(`habits.editor.${value}`) }))}
                    />
                    {form.watch('kind') === 'count' ? (
                        <Inline wrap align="flex-start" gap="md">
                            <FormField
                                grow
                                whole
                                form={form}
                                name="targetCount"
                                as={NumberField}
                                label={t('habits.editor.target')}
                            />
                            <FormField
                                grow
                                form={form}
                                name="unit"
                                label={t('habits.editor.unit')}
                                hint={t('habits.editor.unitHint')}
                                autoCapitalize="none"
                            />
                        </Inline>
                    ) : null}
                    <FormField
                        form={form}
                        name="days"
                        as={WeekdaysField}
                        label={t('habits.editor.days')}
                        hint={habit ? t('habits.editor.fromToday') : undefined}
                    />
                    {canSetReminder ? (
                        <FormField
                            clearable
                            form={form}
                            name="reminderTime"
                            as={TimeField}
                            label={t('habits.editor.reminder')}
                        />
                    ) : null}
                </Column>
            </ScrollBody>
        </Screen>
    );
};

export default HabitEditorScreen;
