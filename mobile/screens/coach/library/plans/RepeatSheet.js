import { parseWhole } from '@damson/domain/numbers';
import { typedNumberIn } from '@damson/domain/schemas/numbers';
import { WEEKS } from '@damson/domain/schemas/plans';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Chip from '../../../../components/Chip';
import FormField from '../../../../components/form/FormField';
import FormFooter from '../../../../components/form/FormFooter';
import { Inline } from '../../../../components/layout';
import Notice from '../../../../components/Notice';
import Sheet from '../../../../components/Sheet';
import Text from '../../../../components/Text';
import useSchemaForm from '../../../../src/hooks/useSchemaForm';
import RangeStepper from '../RangeStepper';

const USUAL_LENGTHS = [4, 8, 12, 16, 26, 52];

const RepeatSheet = ({ plan, week, onRepeat, onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);
    const range = { ...WEEKS, min: week + 1 };

    const form = useSchemaForm({
        schema: z.object({ until: typedNumberIn(range) }),
        defaultValues: { until: String(Math.max(plan.weeks, range.min)) },
        onSubmit: values => {
            onRepeat(values.until);
            sheet.current.close();
        },
    });
    const until = parseWhole(form.watch('until'));
    const replaced = plan.workouts.filter(workout => workout.week > week && workout.week <= until).length;

    return (
        <Sheet
            ref={sheet}
            title={t('library.repeat.title', { week })}
            footer={<FormFooter form={form} label={t('library.repeat.confirm')} />}
            onClose={onClose}
        >
            <Text tone="soft">{t('library.repeat.explanation')}</Text>
            <Inline wrap role="radiogroup" aria-label={t('library.repeat.usual')}>
                {USUAL_LENGTHS.filter(number => number > week)
                    .slice(0, 3)
                    .map(number => (
                        <Chip
                            key={number}
                            role="radio"
                            label={t('library.week.numbered', { number })}
                            spokenLabel={t('library.repeat.untilWeek', { number })}
                            chosen={number === until}
                            onPress={() => form.setValue('until', String(number), { shouldValidate: true })}
                        />
                    ))}
            </Inline>
            <Inline>
                <FormField
                    form={form}
                    name="until"
                    as={RangeStepper}
                    range={range}
                    label={t('library.repeat.last')}
                    unit={t('library.repeat.unit')}
                />
            </Inline>
            <Notice
                tone="warning"
                message={replaced > 0 ? t('library.repeat.replaces', { count: replaced }) : null}
            />
        </Sheet>
    );
};

export default RepeatSheet;
