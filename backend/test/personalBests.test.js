import { randomUUID } from 'node:crypto';

import { bestsFrom, resultsOf, reviseBests, standingBests } from '@damson/domain/bests';
import { addDays } from '@damson/domain/dates';
import { sortBy } from '@damson/domain/lists';
import { toMetric } from '@damson/domain/units';
import { bestBadges, firstWorkoutBadge, reviseBadges } from '@damson/domain/workoutBadges';
import { newestFirst, recentLogsStart } from '@damson/domain/workoutLogs';
import fc from 'fast-check';

import { testServer, TODAY } from './support/testServer.js';
import { itemsOf, logOn, newExercise, saveLog, setsOf } from './support/training.js';

const server = testServer();
const lb = pounds => toMetric(pounds, 'mass', 'imperial');
let coach, client, press, row;

beforeAll(async () => {
    coach = await server.newCoach();
    [press, row] = [await newExercise(coach, 'Press'), await newExercise(coach, 'Row')];
});

beforeEach(async () => {
    client = await server.newClient({ coach });
});

const train = (daysAgo, sets, id) => saveLog(client, logOn(addDays(TODAY, -daysAgo), sets), id);

const bestsOnBadges = async () =>
    (await itemsOf(client, 'badges')).flatMap(({ detail }) => detail.bests ?? []);

test('her first log is a baseline that earns only the first workout, and a walk earns nothing', async () => {
    await train(3, []);
    expect(await itemsOf(client, 'badges')).toEqual([]);

    await train(2, setsOf(press, 30, 8));
    expect(await itemsOf(client, 'badges')).toMatchObject([{ kind: 'first_workout' }]);
    expect(await itemsOf(client, 'personal-bests')).toHaveLength(3);
});

test('correcting 150 lb to 15 takes back the false best, so that 20 lb later is one', async () => {
    await train(5, setsOf(press, lb(15), 10));
    const { id } = await train(3, setsOf(press, lb(150), 10));
    expect(await bestsOnBadges()).toHaveLength(2);

    await train(3, setsOf(press, lb(15), 10), id);
    expect(await bestsOnBadges()).toEqual([]);

    await train(1, setsOf(press, lb(20), 5));
    expect(await bestsOnBadges()).toEqual([{ metric: 'max_weight', value: lb(20), previousValue: lb(15) }]);
});

const comparable = bests =>
    sortBy(
        bests.map(({ id, clientId, ...best }) => best),
        best => best.exerciseId + best.metric,
    );

const byId = badges => sortBy(badges, badge => badge.id);

const change = fc.record({
    slot: fc.nat(4),
    isDeletion: fc.constantFrom(false, false, false, true),
    daysAgo: fc.constantFrom(0, 1, 2, 9, 40, 80),
    sets: fc.array(
        fc.tuple(
            fc.boolean(),
            fc.constantFrom(null, 0, 10, 10.006, 10.012, 12.5, 20),
            fc.integer({ min: 8, max: 10 }),
        ),
        { maxLength: 4 },
    ),
});

test('after any order of saves, corrections and deletions, bests and badges are as if computed afresh', async () => {
    const nameOf = id => (id === press.id ? press : row).name;
    const ids = Array.from({ length: 5 }, () => randomUUID()).sort();
    const since = recentLogsStart(server.app.now());

    const applyAndCompare = async ({ slot, isDeletion, daysAgo, sets }) => {
        const id = ids[slot];
        const phone = await client.get(`${client.path}/snapshot?parts=workout-logs,personal-bests,badges`);
        const [before] = await itemsOf(client, `workout-logs?id=${id}`);
        const lifted = sets.flatMap(([isPress, weightKg, reps]) =>
            setsOf(isPress ? press : row, weightKg, reps),
        );
        const after = await (isDeletion
            ? client.delete(`${client.path}/workout-logs/${id}`)
            : train(daysAgo, lifted, id));

        const logs = await itemsOf(client, 'workout-logs');
        const bests = bestsFrom(logs.flatMap(resultsOf));
        const first = newestFirst(logs)
            .filter(log => log.sets.length > 0)
            .slice(-1);
        const badges = byId([
            ...bestBadges(client.id, bests, nameOf),
            ...first.map(log => firstWorkoutBadge(client.id, log)),
        ]);
        expect(comparable(await itemsOf(client, 'personal-bests'))).toEqual(comparable(standingBests(bests)));
        expect(byId(await itemsOf(client, 'badges'))).toEqual(badges);

        // For a recent log, her phone reaches the same answer before it has sent anything.
        if ([before, after].filter(Boolean).every(log => log.startedAt >= since)) {
            const atHand = [...phone['workout-logs'].filter(log => log.id !== id), after].filter(Boolean);
            const basis = { logs: atHand, deletedIds: isDeletion ? [id] : [], since };
            const revised = reviseBests(phone['personal-bests'], basis);
            expect(comparable(standingBests(revised))).toEqual(comparable(standingBests(bests)));
            expect(
                byId(reviseBadges(phone.badges, { ...basis, bests: revised, clientId: client.id, nameOf })),
            ).toEqual(badges);
        }
    };

    await fc.assert(
        fc.asyncProperty(fc.array(change, { minLength: 6, maxLength: 12 }), async changes => {
            await Promise.all(ids.map(id => client.delete(`${client.path}/workout-logs/${id}`)));
            for (const next of changes) {
                await applyAndCompare(next);
            }
        }),
        { seed: 4, numRuns: 20, endOnFailure: true },
    );
}, 90_000);
