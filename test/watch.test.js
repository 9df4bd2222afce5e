import { editSet, finishWorkout, logSet, removeSet, startWorkout } from '@damson/domain/openWorkout';
import { newerWatchEvent, watchEvent } from '@damson/domain/schemas/watch';
import { workoutLogInput } from '@damson/domain/schemas/workoutLogs';
import { unsentSteps, withStepsSent } from '@damson/domain/watchEvents';
import fc from 'fast-check';

import {
    deliver,
    faceOf,
    LEGS,
    minute,
    OTHER,
    PHONE,
    PLANK,
    SQUAT,
    TODAY,
    WATER,
    wear,
} from './support/watchPair.js';

const begun = (scheduled = LEGS) => startWorkout(scheduled, { id: OTHER, today: TODAY, now: minute(0) });
const liftOnPhone = (open, at = 1) => logSet(open, { weightKg: 20, reps: 5 }, minute(at));
const withWater = (phone, value) => ({ ...phone, entries: [{ habitId: WATER, date: TODAY, value }] });
const repsOf = ({ sets }) => sets.map(set => set.reps);

const recordsOf = ({ open, logs, entries, ledger }) => ({
    open,
    logs,
    entries,
    steps: unsentSteps(ledger).map(entry => entry.unsent),
});

const aDay = fc
    .record({
        sets: fc.array(fc.tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 30 })), {
            maxLength: 6,
        }),
        finishes: fc.boolean(),
        glasses: fc.array(fc.nat(8), { maxLength: 4 }),
        steps: fc.array(fc.nat(20_000), { maxLength: 3 }),
    })
    .map(({ sets, finishes, glasses, steps }) => {
        const watch = wear().start();
        sets.forEach(([itemNo, amount]) => {
            const step = watch.step(itemNo);
            watch.log({ ...step, [step.reps ? 'reps' : 'seconds']: amount });
        });
        glasses.forEach(watch.drink);
        steps.forEach(watch.walk);
        return (finishes ? watch.finish() : watch).events();
    });

const jumbled = events =>
    fc.array(fc.constantFrom(...events)).chain(repeats => {
        const all = [...events, ...repeats];
        return fc.tuple(fc.constant(events), fc.shuffledSubarray(all, { minLength: all.length }));
    });

const anyPhone = fc
    .tuple(
        fc.constantFrom(
            PHONE,
            { ...PHONE, scheduled: [] },
            { ...PHONE, open: liftOnPhone(begun()) },
            { ...PHONE, open: liftOnPhone(begun(), 40) },
            { ...PHONE, open: begun({ ...LEGS, id: OTHER }) },
            { ...PHONE, open: begun({ ...LEGS, items: LEGS.items.slice(1, 2) }) },
            { ...PHONE, logs: [finishWorkout(liftOnPhone(begun()), minute(2))] },
        ),
        fc.nat(4),
    )
    .map(([phone, glasses]) => withWater(phone, glasses));

test('any duplication and order of events gives the same records, and the server would accept them', () => {
    fc.assert(
        fc.property(anyPhone, aDay.chain(jumbled), (phone, [events, arrivals]) => {
            const inOrder = deliver(phone, events);
            expect(recordsOf(deliver(phone, arrivals))).toEqual(recordsOf(inOrder));
            inOrder.logs.forEach(log => workoutLogInput.parse(log));
        }),
        { seed: 7, numRuns: 200 },
    );
});

test('an event taken again, after a crash before the ledger was saved, changes nothing', () => {
    fc.assert(
        fc.property(anyPhone, aDay, (phone, events) => {
            events.reduce((before, event) => {
                const after = deliver(before, [event]);
                expect(recordsOf(deliver({ ...after, ledger: before.ledger }, [event]))).toEqual(
                    recordsOf(after),
                );
                return after;
            }, phone);
        }),
        { seed: 8 },
    );
});

test('the finish alone carries the whole workout, with her coach’s notes put back', () => {
    const watch = wear().start().log({ weight: 12.5 }).log().log().log().finish();
    const [log] = deliver(PHONE, watch.events().slice(-1)).logs;

    expect(log).toMatchObject({ source: 'watch', date: TODAY, startedAt: minute(1), endedAt: minute(6) });
    expect(log.sets.map(set => set.weightKg ?? set.seconds)).toEqual([12.5, 12.5, 12.5, 30]);
    expect(log.planned[0].note).toBe('Slowly down.');
});

test('a set logged on both devices counts once, as the phone has it', () => {
    const events = wear().start().log().log().finish().events();
    const open = liftOnPhone(begun());

    for (const phone of [{ open }, { logs: [finishWorkout(open, minute(2))] }]) {
        expect(deliver({ ...PHONE, ...phone }, events).logs.map(repsOf)).toEqual([[5, 10]]);
    }
});

test('what she corrects or removes on the phone stays so when the watch tells of it again', () => {
    const watch = wear().start().log().log();
    const synced = deliver(PHONE, watch.events());
    const phone = { ...synced, open: removeSet(editSet(synced.open, 0, { reps: 3 }), 1) };

    expect(watch.see(phone).step().done).toBe(1);
    expect(deliver(phone, watch.log({ reps: 7 }).finish().events()).logs.map(repsOf)).toEqual([[3, 7]]);
});

test('a workout discarded on the phone comes back only if she went on training', () => {
    for (const [goOn, expected] of [
        [watch => watch, []],
        [watch => watch.log(), [[10, 10]]],
    ]) {
        const watch = wear().start().log();
        const phone = { ...deliver(PHONE, watch.events()), open: null };
        expect(deliver(phone, goOn(watch).finish().events()).logs.map(repsOf)).toEqual(expected);
    }
});

test('a late finish leaves open a workout that she has carried on with on the phone', () => {
    const phone = deliver({ ...PHONE, open: liftOnPhone(begun(), 30) }, wear().start().finish().events());
    expect(phone).toMatchObject({ open: { id: OTHER }, logs: [] });
});

test('every set is kept when the phone has opened a changed version of the workout', () => {
    const watch = wear().start();
    [1, 2, 3, 4, 5, 6].forEach(() => watch.log());
    const events = watch.finish().events();

    fc.assert(
        fc.property(fc.shuffledSubarray(LEGS.items, { minLength: 1 }), items => {
            const open = begun({ ...LEGS, items });
            for (const phone of [{ open }, { logs: [finishWorkout(open, minute(1))] }]) {
                const [{ sets }] = deliver({ ...PHONE, ...phone }, events).logs;
                expect(sets.map(set => set.exerciseId).sort()).toEqual([...Array(5).fill(SQUAT), PLANK]);
            }
        }),
        { seed: 9, numRuns: 40 },
    );
});

test('the watch can lower a habit, but not one that the phone has raised meanwhile', () => {
    const phone = withWater(PHONE, 3);
    const watch = wear(faceOf(phone)).drink(2);
    const partWay = deliver(phone, watch.events());
    const events = watch.drink(1).see(partWay).drink(0).events();

    expect(deliver(partWay, events).entries[0].value).toBe(0);
    expect(deliver(withWater(PHONE, 6), events).entries[0].value).toBe(6);
    expect(deliver({ ...PHONE, habits: [] }, events).entries).toEqual([]);
});

test('steps counted while an earlier count is on its way are still to send', () => {
    const watch = wear().walk(4000);
    const before = deliver(PHONE, watch.events());
    const { ledger } = deliver(before, watch.walk(6500).events());

    expect(unsentSteps(withStepsSent(ledger, before.ledger))).toMatchObject([{ unsent: { steps: 6500 } }]);
    expect(unsentSteps(withStepsSent(ledger, ledger))).toEqual([]);
});

test('the face has her units, and tomorrow’s workout for a morning without the phone', () => {
    const face = faceOf({ ...PHONE, scheduled: [{ ...LEGS, date: '2027-01-12' }] }, { units: 'imperial' });

    expect(face.unit).toBe('lb');
    expect(wear(face).workout()).toBeUndefined();
    expect(wear(face, '2027-01-12').step()).toMatchObject({ name: 'Squat', weight: 17.5, reps: 10 });
});

test('the fullest face fits one message', () => {
    const name = 'x'.repeat(120);
    const items = Array(30).fill({ ...LEGS.items[0], suggestedKg: 100 / 3, note: 'x'.repeat(4000) });
    const phone = {
        ...PHONE,
        scheduled: Array(6).fill({ ...LEGS, title: name, items }),
        habits: Array(50).fill({ ...PHONE.habits[0], title: name }),
        ledger: Array(300).fill({ eventId: OTHER }),
    };
    const face = faceOf(phone, { exercises: new Map([[SQUAT, { name }]]) });
    expect(Buffer.byteLength(JSON.stringify(face))).toBeLessThan(60_000);
});

test('a broken event is refused without throwing, and a newer one is told apart', () => {
    const event = wear().start().log().events()[1];
    const broken = [
        { plan: '{' },
        { plan: 'null' },
        { at: 9e15 },
        { type: 'dance' },
        { version: 2 },
        ...[{ itemNo: 9 }, { reps: null }, { weight: -1 }].map(set => ({
            sets: [{ ...event.sets[0], ...set }],
        })),
    ].map(fields => JSON.stringify({ ...event, ...fields }));
    const texts = ['', 'null', ...broken];

    expect(texts.filter(text => watchEvent.safeParse(text).success)).toEqual([]);
    expect(texts.filter(text => newerWatchEvent.safeParse(text).success)).toHaveLength(1);
});
