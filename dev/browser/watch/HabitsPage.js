import { clamp, formatNumber } from '@damson/domain/numbers';
import { HABIT_VALUE } from '@damson/domain/schemas/habits';

import { Dial, Glyph, Message } from './parts';
import { setHabit } from './wrist';

const Heading = ({ habit: { title, value, target } }) => (
    <span className="heading">
        {title}
        <span className={value >= target ? 'done' : 'undone'}>
            <Glyph name={value >= target ? 'checkmark-circle' : 'ellipse-outline'} size={26} />
        </span>
    </span>
);

const Habit = ({ habit, onChange }) => {
    const { kind, title, value, target, step } = habit;
    return kind === 'check' ? (
        <button
            className="habit"
            role="checkbox"
            aria-checked={value > 0}
            onClick={() => onChange(value > 0 ? 0 : 1)}
        >
            <Heading habit={habit} />
        </button>
    ) : (
        <div className="habit">
            <Heading habit={habit} />
            <Dial
                label={title}
                value={formatNumber(value)}
                unit={`of ${formatNumber(target)}`}
                onStep={direction =>
                    onChange(clamp(value + direction * step, HABIT_VALUE.min, HABIT_VALUE.max))
                }
            />
        </div>
    );
};

const HabitsPage = ({ habits, act }) =>
    habits.length === 0 ? (
        <Message icon="checkmark-circle-outline" title="No habits today" detail="Add one on your phone." />
    ) : (
        habits.map(habit => (
            <Habit key={habit.id} habit={habit} onChange={value => act(setHabit, habit, value)} />
        ))
    );

export default HabitsPage;
