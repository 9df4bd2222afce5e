import { clamp } from '@damson/domain/numbers';
import { REPS, SECONDS } from '@damson/domain/schemas/workoutItems';
import moment from 'moment';
import { useState } from 'react';

import { Dial, Message } from './parts';
import { finish, logSet, start, stepFrom } from './wrist';

const setName = step => `Set ${step.done + 1} of ${step.setCount}`;

const SetEntry = ({ step, face: { rack, unit }, onLog }) => {
    const [changes, setChanges] = useState({});
    const set = { ...step, ...changes };

    const stepWeight = direction => {
        const next =
            direction > 0 ? rack.find(load => load > set.weight) : rack.findLast(load => load < set.weight);
        setChanges({ ...changes, weight: next ?? set.weight });
    };
    const [count, by, { min, max }] = set.reps == null ? ['seconds', 5, SECONDS] : ['reps', 1, REPS];
    const stepCount = direction =>
        setChanges({ ...changes, [count]: clamp(set[count] + direction * by, min, max) });

    return (
        <>
            <hgroup>
                <h3>{step.name}</h3>
                <small>{setName(step)}</small>
            </hgroup>
            {set.weight == null ? null : (
                <Dial label="weight" value={set.weight} unit={unit} onStep={stepWeight} />
            )}
            <Dial label={count} value={set[count]} unit={count} onStep={stepCount} />
            <button className="main" onClick={() => onLog(set)}>
                Log set
            </button>
        </>
    );
};

const Rest = ({ secondsLeft, next, onSkip }) => (
    <div className="message">
        <small>Rest</small>
        <span className="figure" role="timer">
            {moment.utc(secondsLeft * 1000).format('m:ss')}
        </span>
        <h3>{next.name}</h3>
        <small>{setName(next)} is next</small>
        <button onClick={onSkip}>Skip rest</button>
    </div>
);

const OpenWorkout = ({ workout, face, now, act }) => {
    const [chosenItemNo, setChosenItemNo] = useState(null);
    const [skippedRest, setSkippedRest] = useState(null);
    const [isAsking, setIsAsking] = useState(false);
    const { restEndsAt } = workout;
    const step = stepFrom(workout, chosenItemNo ?? workout.itemNo);
    const onFinish = () => act(finish, workout);

    if (!step) {
        return (
            <Message icon="checkmark-done" title="That’s every set" detail={workout.title}>
                <button className="main" onClick={onFinish}>
                    Finish
                </button>
            </Message>
        );
    }
    if (isAsking) {
        return (
            <Message icon="flag-outline" title="Finish early?" detail="You have sets left.">
                <button className="main" onClick={onFinish}>
                    Finish now
                </button>
                <button onClick={() => setIsAsking(false)}>Keep going</button>
            </Message>
        );
    }
    if (restEndsAt > now && restEndsAt !== skippedRest) {
        const secondsLeft = Math.ceil((restEndsAt - now) / 1000);
        return <Rest secondsLeft={secondsLeft} next={step} onSkip={() => setSkippedRest(restEndsAt)} />;
    }

    const other = stepFrom(workout, step.itemNo + 1);
    const onLog = set => {
        setChosenItemNo(null);
        act(logSet, workout, set);
    };
    return (
        <>
            <SetEntry
                key={`${step.itemNo}/${step.done}/${step.exerciseId}/${face.unit}`}
                step={step}
                face={face}
                onLog={onLog}
            />
            <div className="others">
                {other === step ? null : (
                    <button onClick={() => setChosenItemNo(other.itemNo)}>Next exercise</button>
                )}
                <button onClick={() => setIsAsking(true)}>Finish</button>
            </div>
        </>
    );
};

const WorkoutPage = ({ workout, face, now, act }) => {
    if (!workout) {
        return <Message icon="leaf-outline" title="No workout today" detail="Your plan is on your phone." />;
    }
    if (workout.state === 'done') {
        return <Message icon="checkmark" tone="done" title="Well done" detail={workout.title} />;
    }
    if (workout.state === 'open') {
        return <OpenWorkout key={workout.id} workout={workout} face={face} now={now} act={act} />;
    }
    const count = workout.steps.length;
    return (
        <Message
            icon="barbell-outline"
            title={workout.title}
            detail={count === 1 ? '1 exercise' : `${count} exercises`}
        >
            <button className="main" onClick={() => act(start, workout)}>
                Start
            </button>
        </Message>
    );
};

export default WorkoutPage;
