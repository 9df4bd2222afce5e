import { targetOn } from '@damson/domain/habits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import { useServices } from '../../../src/context/ServicesContext';
import { formatTime } from '../../../src/i18n/dates';
import CountSheet from './CountSheet';
import TickRing from './TickRing';
import useDayValue from './useDayValue';
import { describeCount, stateOn } from './wording';

/** One habit on one day. A tap toggles a check habit, and opens the stepper of a count habit. */
const HabitDayRow = ({ habit, date, today, title }) => {
    const { t } = useTranslation();
    const { push } = useServices();
    const [value, change] = useDayValue(habit, date);
    const [isCounting, setIsCounting] = useState(false);
    const target = targetOn(habit, date);
    const row = { title, chevron: false, leading: <TickRing fraction={value / target} /> };

    if (habit.kind === 'count') {
        return (
            <>
                <Row
                    {...row}
                    detail={describeCount(habit, date, value)}
                    onPress={() => setIsCounting(true)}
                />
                {isCounting ? (
                    <CountSheet
                        habit={habit}
                        date={date}
                        value={value}
                        onChange={change}
                        onClose={() => setIsCounting(false)}
                    />
                ) : null}
            </>
        );
    }

    const state = stateOn(habit, date, value, today);
    const willRemind = push && habit.reminderTime && state === 'open';
    return (
        <Row
            {...row}
            role="checkbox"
            label={title}
            aria-checked={state === 'done'}
            detail={
                willRemind
                    ? t('habits.reminderAt', { time: formatTime(habit.reminderTime) })
                    : t(`habits.state.${state}`)
            }
            onPress={() => change(latest => (latest >= target ? 0 : target))}
        />
    );
};

export default HabitDayRow;
