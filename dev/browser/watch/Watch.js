import './watch.css';

import { formatNumber } from '@damson/domain/numbers';
import moment from 'moment';
import { useState } from 'react';

import HabitsPage from './HabitsPage';
import { Glyph, Message } from './parts';
import useWrist from './useWrist';
import WorkoutPage from './WorkoutPage';
import { countSteps, habitsOn, workoutOn } from './wrist';

const ICONS = { Workout: 'barbell', Habits: 'checkmark-circle', Steps: 'footsteps' };
const A_WALK = 2500;

const Watch = () => {
    const { wrist, clock, act, isInReach, setIsInReach } = useWrist();
    const [page, setPage] = useState('Workout');
    const isSignedIn = wrist.face.userId !== null;
    const steps = wrist.steps?.[clock.date] ?? 0;

    const pages = {
        Workout: (
            <WorkoutPage workout={workoutOn(wrist, clock.date)} face={wrist.face} now={clock.at} act={act} />
        ),
        Habits: <HabitsPage habits={habitsOn(wrist, clock.date)} act={act} />,
        Steps: (
            <Message
                icon="footsteps-outline"
                title={<span className="figure">{formatNumber(steps)}</span>}
                detail="steps today"
            />
        ),
    };

    return (
        <div className="wrist">
            <div className="watch">
                <div className="glass" role="region" aria-label="Watch">
                    <header>
                        <b>{isSignedIn ? page : 'Damson'}</b>
                        <time>{moment(clock.at).format('HH:mm')}</time>
                    </header>
                    <div className="page" key={page}>
                        {isSignedIn ? (
                            pages[page]
                        ) : (
                            <Message
                                icon="phone-portrait-outline"
                                title="Open Damson"
                                detail="Sign in on your phone to see your day."
                            />
                        )}
                    </div>
                    <nav hidden={!isSignedIn}>
                        {Object.entries(ICONS).map(([name, icon]) => (
                            <button
                                key={name}
                                aria-label={name}
                                aria-current={name === page}
                                onClick={() => setPage(name)}
                            >
                                <Glyph name={name === page ? icon : `${icon}-outline`} />
                            </button>
                        ))}
                    </nav>
                </div>
            </div>
            <div className="world">
                <label>
                    <input
                        type="checkbox"
                        checked={isInReach}
                        onChange={({ target }) => setIsInReach(target.checked)}
                    />
                    Phone in reach
                </label>
                <button disabled={!isSignedIn} onClick={() => act(countSteps, steps + A_WALK)}>
                    Walk {formatNumber(A_WALK)} steps
                </button>
            </div>
        </div>
    );
};

export default Watch;
