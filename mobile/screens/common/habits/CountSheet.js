import { countStepFor } from '@damson/domain/countStep';
import { targetOn } from '@damson/domain/habits';
import { clamp } from '@damson/domain/numbers';
import { HABIT_VALUE } from '@damson/domain/schemas/habits';
import { typedNumberIn } from '@damson/domain/schemas/numbers';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Stepper from '../../../components/form/Stepper';
import { Inline } from '../../../components/layout';
import ProgressBar from '../../../components/ProgressBar';
import Sheet from '../../../components/Sheet';
import { describeCount } from './wording';

const typedValue = typedNumberIn(HABIT_VALUE);

/** Every step, and every good number typed, is saved at once. */
const CountSheet = ({ habit, date, value, onChange, onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);
    const [typed, setTyped] = useState(null);
    const target = targetOn(habit, date);
    const error = typed === null ? undefined : typedValue.safeParse(typed).error?.issues[0].message;

    const type = text => {
        setTyped(text);
        const { success, data } = typedValue.safeParse(text);
        if (success) {
            onChange(() => data);
        }
    };

    const step = direction => {
        setTyped(null);
        onChange(latest =>
            clamp(latest + direction * countStepFor(target), HABIT_VALUE.min, HABIT_VALUE.max),
        );
    };

    return (
        <Sheet
            ref={sheet}
            title={habit.title}
            onClose={onClose}
            footer={
                <Button
                    label={t('common.done')}
                    disabled={Boolean(error)}
                    onPress={() => sheet.current.close()}
                />
            }
        >
            <Inline>
                <Stepper
                    whole
                    label={habit.title}
                    unit={describeCount(habit, date, value, 'habits.ofTarget')}
                    value={typed ?? String(value)}
                    error={error}
                    onChange={type}
                    onStep={step}
                />
            </Inline>
            <ProgressBar
                fraction={value / target}
                label={habit.title}
                tone={value >= target ? 'success' : 'accent'}
            />
        </Sheet>
    );
};

export default CountSheet;
