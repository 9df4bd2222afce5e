import { randomUUID } from 'node:crypto';

import { signInAsOwnerOf } from '../src/services/accounts.js';
import { storeMessage } from '../src/services/messages.js';
import { locksOf, until } from './support/locks.js';
import { assign, newPlan, workoutsOf } from './support/schedule.js';
import { testServer, TODAY } from './support/testServer.js';
import { itemsOf, logOn, newExercise, saveLog, setsOf } from './support/training.js';

const server = testServer();

const { countStalled, whileHolding } = locksOf(server);

/** Holds `first` at `lock` until `second` is waiting for it, and gives both results. */
const crossing = async (lock, first, second) => {
    const writes = [];
    await whileHolding(lock, async () => {
        for (const write of [first, second]) {
            writes.push(write());
            await until(async () => (await countStalled()) === writes.length);
        }
    });
    return Promise.all(writes);
};

test('she can log a new exercise while her coach is adding it to her plan', async () => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const plan = await newPlan(coach, { weeks: 1 });
    await assign(coach, client, plan, TODAY);
    const lunge = await newExercise(coach, 'Lunge');
    plan.workouts[0].items[0].exerciseId = lunge.id;

    await crossing(
        'lock table workout_logs',
        () => saveLog(client, logOn(TODAY, setsOf(lunge, 5, 10))),
        () => coach.put(`/coach/plans/${plan.id}`, { ...plan, updateUpcoming: true }),
    );

    expect(await itemsOf(client, 'workout-logs')).toHaveLength(1);
    expect(await workoutsOf(client)).toMatchObject([{ items: [{ exerciseId: lunge.id }] }]);
});

test('a coach can prove her address for the first time while a message to her is being stored', async () => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const { email } = await coach.get('/me');
    await server.app.db.execute(`update users set email_confirmed = false where id = '${coach.id}'`);
    const message = { id: randomUUID(), threadId: client.id, body: 'Hello' };

    const results = await crossing(
        'lock table messages',
        () => storeMessage(server.app, { id: client.id, role: 'client' }, message),
        () => signInAsOwnerOf(server.app, email),
    );

    expect(results).toMatchObject([{ message }, { user: { id: coach.id } }]);
});
