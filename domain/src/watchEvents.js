import { groupBy, sortBy } from './lists.js';
import { workoutChanges } from './watchWorkouts.js';

// Each event tells all that the watch knows of one subject: a session, a habit's day or a day's steps. So only
// the furthest on counts, in whatever order they come. The ledger holds how far each subject has got.

const LEDGER_SIZE = 300;

const session = {
    subjectOf: event => `session/${event.sessionId}`,
    progressOf: event => event.sets.length + Number(event.type === 'finish'),
    take: (event, last, records) => workoutChanges(event, last?.progress ?? 0, records),
};

const habit = {
    subjectOf: event => `habit/${event.habitId}/${event.date}`,
    progressOf: event => Date.parse(event.at),
    take: ({ habitId, date, was, value: onWatch }, last, { habits, entries }) => {
        if (!habits.some(({ id }) => id === habitId)) {
            return {};
        }
        const stored = entries.find(entry => entry.habitId === habitId && entry.date === date)?.value ?? 0;
        const isFromSameTaps = last?.was === was && last.value === stored;
        const onPhone = isFromSameTaps ? last.onPhone : stored;
        // Changed on both devices, each unaware of the other: the higher stands.
        const value = onPhone === was ? onWatch : Math.max(onPhone, onWatch);
        return { entry: { habitId, date, value }, memo: { was, value, onPhone } };
    },
};

const steps = {
    subjectOf: event => `steps/${event.date}`,
    progressOf: event => event.steps,
    take: event => ({ memo: { unsent: { date: event.date, steps: event.steps } } }),
};

const RULES = { start: session, set: session, finish: session, habit, steps };

/** The oldest subject first, and its newest event first, which leaves the others nothing to do. */
export const inTakingOrder = events => {
    const oldestFirst = sortBy(events, event => event.at);
    const bySubject = groupBy(oldestFirst, event => RULES[event.type].subjectOf(event));
    return [...bySubject.values()].flatMap(own => own.reverse());
};

/**
 * What an event changes in `records`, which are `{ ledger, open, logs, scheduled, habits, entries }`: the next
 * `ledger`, and any of `open` (null closes it), `log`, a habit's `entry`, and a workout `started` or
 * `unstarted`. Null when it must wait, because the phone has another workout open.
 */
export const takeWatchEvent = (event, { ledger, ...records }) => {
    const { subjectOf, progressOf, take } = RULES[event.type];
    const [subject, progress] = [subjectOf(event), progressOf(event)];
    const last = ledger.find(entry => entry.subject === subject);
    if (last && progress <= last.progress) {
        return { ledger };
    }
    const { mustWait, memo, ...changes } = take(event, last, records);
    const others = ledger.filter(entry => entry !== last).slice(1 - LEDGER_SIZE);
    return mustWait
        ? null
        : { ...changes, ledger: [...others, { subject, progress, eventId: event.id, ...memo }] };
};

export const unsentSteps = ledger => ledger.filter(entry => entry.unsent);

/** A count that has risen since it was `sent` stays unsent. */
export const withStepsSent = (ledger, sent) =>
    ledger.map(entry =>
        sent.some(({ eventId }) => eventId === entry.eventId) ? { ...entry, unsent: null } : entry,
    );
