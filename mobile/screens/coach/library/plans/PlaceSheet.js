import { WEEKDAYS } from '@damson/domain/dates';
import { typedPlacement, WEEKS } from '@damson/domain/schemas/plans';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../../components/Chip';
import FieldFrame from '../../../../components/form/FieldFrame';
import FormField from '../../../../components/form/FormField';
import FormFooter from '../../../../components/form/FormFooter';
import { Inline } from '../../../../components/layout';
import Sheet from '../../../../components/Sheet';
import useSchemaForm from '../../../../src/hooks/useSchemaForm';
import { nameWeekday } from '../../../../src/i18n/dates';
import RangeStepper from '../RangeStepper';
import { nameWorkout } from './wording';

const DaysField = ({ label, several, value, error, onChange }) => {
    const toggled = day => (value.includes(day) ? value.filter(other => other !== day) : [...value, day]);

    return (
        <FieldFrame label={label} error={error}>
            <Inline wrap role={several ? 'group' : 'radiogroup'} aria-label={label}>
                {WEEKDAYS.map(day => (
                    <Chip
                        key={day}
                        role={several ? 'checkbox' : 'radio'}
                        label={nameWeekday(day, 'weekdayShort')}
                        spokenLabel={nameWeekday(day)}
                        chosen={value.includes(day)}
                        onPress={() => onChange(several ? toggled(day) : [day])}
                    />
                ))}
            </Inline>
        </FieldFrame>
    );
};

/** Asks where a workout goes: several days when `mode` is 'copy', one when it is 'move'. */
const PlaceSheet = ({ mode, plan, workout, onPlace, onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);
    const weeks = { ...WEEKS, max: plan.weeks };

    const form = useSchemaForm({
        schema: typedPlacement(weeks),
        defaultValues: { week: String(workout.week), days: mode === 'move' ? [workout.dayOfWeek] : [] },
        onSubmit: to => sheet.current.close(() => onPlace(to)),
    });

    return (
        <Sheet
            ref={sheet}
            title={t(`library.workout.${mode}.title`, { title: nameWorkout(workout) })}
            footer={<FormFooter form={form} label={t(`library.workout.${mode}.confirm`)} />}
            onClose={onClose}
        >
            <FormField
                form={form}
                name="days"
                as={DaysField}
                label={t(`library.workout.${mode}.days`)}
                several={mode === 'copy'}
            />
            <FieldFrame label={t('library.week.in')}>
                <Inline>
                    <FormField
                        form={form}
                        name="week"
                        as={RangeStepper}
                        range={weeks}
                        label={t('library.week.in')}
                        unit={t('library.week.of', { total: plan.weeks })}
                    />
                </Inline>
            </FieldFrame>
        </Sheet>
    );
};

export default PlaceSheet;
