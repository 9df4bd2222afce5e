import { WATCH_VERSION } from '@damson/domain/schemas/watch';
import { BLANK_FACE } from '@damson/domain/watchFace';

// What a watch app knows and does, as plain data. Wrist.swift and Wrist.kt under watch/ do the same.
// `sessions` and `ticks` hold its last event on each subject, `outbox` what is still to send, and a `clock`
// is `{ at, date }`.

export const BARE_WRIST = { face: BLANK_FACE, sessions: {}, ticks: {}, outbox: [] };

const keep = (events, isWanted) => Object.fromEntries(Object.entries(events).filter(isWanted));

const tickKey = habit => `${habit.id}/${habit.date}`;

export const receiveFace = (wrist, face) => {
    if (face.userId !== wrist.face.userId) {
        return { ...BARE_WRIST, face, outbox: wrist.outbox };
    }
    const isUnseen = event => !face.seen.includes(event.id);
    const isOpen = id => face.workouts.some(workout => workout.id === id && workout.state === 'open');
    return {
        ...wrist,
        face,
        sessions: keep(wrist.sessions, ([id, event]) => isUnseen(event) || isOpen(id)),
        ticks: keep(wrist.ticks, ([, event]) => isUnseen(event)),
    };
};

const withSession = (workout, { type, sets }) => {
    const last = sets.at(-1);
    const steps = workout.steps.map(step => {
        const own = sets.findLast(set => set.itemNo === step.itemNo && set.setNo > step.done);
        return own ? { ...step, done: own.setNo, weight: own.weight } : step;
    });
    const restSec = steps.find(step => step.itemNo === last?.itemNo)?.restSec ?? 0;
    return {
        ...workout,
        steps,
        state: type === 'finish' || workout.state === 'done' ? 'done' : 'open',
        ...(last && { itemNo: last.itemNo, restEndsAt: last.at + restSec * 1000 }),
    };
};

/** The one workout to show, with unseen events laid over it. One begun here beats the phone's, which is first. */
export const workoutOn = ({ face, sessions }, date) => {
    const workouts = face.workouts.map(workout => {
        const event = sessions[workout.id];
        return event && !face.seen.includes(event.id) ? withSession(workout, event) : workout;
    });
    const todays = workouts.filter(workout => workout.date === date);
    return (
        workouts.findLast(({ state }) => state === 'open') ??
        todays.find(({ state }) => state === 'due') ??
        todays.at(-1)
    );
};

/** The first exercise with a set left, from `itemNo` on and then round again. */
export const stepFrom = (workout, itemNo) => {
    const left = workout.steps.filter(step => step.done < step.setCount);
    return left.find(step => step.itemNo >= itemNo) ?? left[0];
};

export const habitsOn = ({ face, ticks }, date) =>
    face.habits
        .filter(habit => habit.date === date)
        .map(habit => ({ ...habit, value: ticks[tickKey(habit)]?.value ?? habit.value }));

const eventOf = ({ face }, clock, fields) => ({
    version: WATCH_VERSION,
    id: crypto.randomUUID(),
    userId: face.userId,
    ...clock,
    ...fields,
});

const send = (wrist, event, changes) => ({ ...wrist, ...changes, outbox: [...wrist.outbox, event] });

const report = (wrist, clock, workout, type, newSets = []) => {
    const held = wrist.sessions[workout.id];
    const earlier = held?.type === 'finish' || held?.plan !== workout.plan ? undefined : held;
    const event = eventOf(wrist, clock, {
        type,
        sessionId: earlier?.sessionId ?? crypto.randomUUID(),
        startedAt: earlier?.startedAt ?? clock.at,
        date: earlier?.date ?? clock.date,
        plan: workout.plan,
        sets: [...(earlier?.sets ?? []), ...newSets],
    });
    return send(wrist, event, { sessions: { ...wrist.sessions, [workout.id]: event } });
};

export const start = (wrist, clock, workout) => report(wrist, clock, workout, 'start');

export const finish = (wrist, clock, workout) => report(wrist, clock, workout, 'finish');

/** Takes a step with the weight, reps or seconds that she did. */
export const logSet = (wrist, clock, workout, { itemNo, exerciseId, done, weight, reps, seconds }) =>
    report(wrist, clock, workout, 'set', [
        { at: clock.at, itemNo, setNo: done + 1, exerciseId, units: wrist.face.units, weight, reps, seconds },
    ]);

export const setHabit = (wrist, clock, habit, value) => {
    const was = wrist.ticks[tickKey(habit)]?.was ?? habit.value;
    const event = eventOf(wrist, clock, { type: 'habit', habitId: habit.id, date: habit.date, was, value });
    return send(wrist, event, { ticks: { ...wrist.ticks, [tickKey(habit)]: event } });
};

export const countSteps = (wrist, clock, steps) =>
    send(wrist, eventOf(wrist, clock, { type: 'steps', steps }), { steps: { [clock.date]: steps } });
