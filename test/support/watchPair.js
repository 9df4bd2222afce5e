import { watchEvent } from '@damson/domain/schemas/watch';
import { takeWatchEvent } from '@damson/domain/watchEvents';
import { watchFace } from '@damson/domain/watchFace';

import * as actions from '../../dev/browser/watch/wrist.js';

// A phone's records as plain data, and the preview's watch, joined by the protocol's text.

export const [USER, SQUAT, PLANK, WORKOUT, WATER, OTHER] = [1, 2, 3, 4, 5, 6].map(
    number => `00000000-0000-4000-8000-00000000000${number}`,
);
export const TODAY = '2027-01-11';
const MORNING = Date.parse(`${TODAY}T09:00:00Z`);

export const minute = count => new Date(MORNING + count * 60_000).toISOString();

export const LEGS = {
    id: WORKOUT,
    date: TODAY,
    title: 'Legs',
    state: 'scheduled',
    items: [
        { exerciseId: SQUAT, sets: 3, reps: 10, restSec: 90, suggestedKg: 8, note: 'Slowly down.' },
        { exerciseId: PLANK, sets: 1, seconds: 30, restSec: 0 },
        { exerciseId: SQUAT, sets: 2, reps: 15, restSec: 60 },
    ],
};

const exercises = new Map([
    [SQUAT, { name: 'Squat', type: 'reps' }],
    [PLANK, { name: 'Plank', type: 'time', loadKind: 'bodyweight' }],
]);

const water = {
    id: WATER,
    title: 'Water',
    kind: 'count',
    startDate: TODAY,
    schedules: [{ from: TODAY, days: [1, 2], target: 8 }],
};

export const PHONE = { ledger: [], open: null, logs: [], scheduled: [LEGS], habits: [water], entries: [] };

export const faceOf = (phone, fields) => {
    const valueByDay = new Map(phone.entries.map(({ date, value }) => [date, value]));
    const habits = phone.habits.map(habit => ({ ...habit, valueByDay }));
    const all = { ...phone, userId: USER, units: 'metric', today: TODAY, exercises, habits, ...fields };
    return JSON.parse(JSON.stringify(watchFace(all)));
};

export const deliver = (phone, events) =>
    events.reduce((before, event) => {
        const changes = takeWatchEvent(watchEvent.parse(JSON.stringify(event)), before);
        const { ledger, open, log, entry } = { ...before, ...changes };
        return {
            ...before,
            ledger,
            open,
            logs: log ? [log, ...before.logs.filter(({ id }) => id !== log.id)] : before.logs,
            entries: entry ? [entry] : before.entries,
        };
    }, phone);

/** Each thing that she does on it takes a minute. */
export const wear = (face = faceOf(PHONE), date = TODAY) => {
    let wrist = actions.receiveFace(actions.BARE_WRIST, face);
    let at = MORNING;
    const act = (action, ...details) => {
        at += 60_000;
        wrist = action(wrist, { at, date }, ...details);
        return watch;
    };
    const watch = {
        workout: () => actions.workoutOn(wrist, date),
        step: itemNo => actions.stepFrom(watch.workout(), itemNo ?? watch.workout().itemNo),
        events: () => wrist.outbox,
        see: phone => act(() => actions.receiveFace(wrist, faceOf(phone))),
        start: () => act(actions.start, watch.workout()),
        log: (values = {}) =>
            act(actions.logSet, watch.workout(), { ...watch.step(values.itemNo), ...values }),
        finish: () => act(actions.finish, watch.workout()),
        drink: value => act(actions.setHabit, actions.habitsOn(wrist, date)[0], value),
        walk: steps => act(actions.countSteps, steps),
    };
    return watch;
};
