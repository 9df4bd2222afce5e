import { randomUUID } from 'node:crypto';

import { addSampleData } from '../../dev/samples/addSampleData.js';

/** A Thursday afternoon, when both the week and the day have something to show. */
export const NOW = '2027-01-14T14:00:00Z';

const samples = new WeakMap();

const samplesOn = server => {
    samples.set(server, samples.get(server) ?? addSampleData(server, 'UTC'));
    return samples.get(server);
};

/** Who walks a leg, given the server. Legs share the samples, so none may lean on what another changes. */
export const CAST = {
    stranger: () => undefined,
    sampleClient: async server => (await samplesOn(server)).clients.helen,
    sampleCoach: async server => (await samplesOn(server)).coach,
    newClient: async server => server.newClient({ coach: await server.newCoach() }),
    loneClient: server => server.newClient(),
    newCoach: server => server.newCoach(),

    // She starts today on an exercise with neither video nor drawing, and has a starter plan to follow.
    beginner: async server => {
        const coach = await server.newCoach();
        const client = await server.newClient({ coach });
        const add = (path, fields) => coach.put(`${path}/${randomUUID()}`, fields);

        const [starter] = (await coach.get('/coach/plans')).items;
        const exercise = await add('/coach/exercises', { name: 'Sled push', type: 'reps' });
        const items = [{ exerciseId: exercise.id, sets: 3, reps: 10, restSec: 60 }];
        const workouts = [{ id: randomUUID(), week: 1, dayOfWeek: 1, title: 'First session', items }];
        const taster = await add('/coach/plans', { title: 'Taster week', weeks: 1, workouts });
        await add(`${client.path}/assignments`, { planId: taster.id, startDate: NOW.slice(0, 10) });
        await add(`${client.path}/assignments`, { planId: starter.id, startDate: '2027-01-25' });
        return client;
    },

    coachWithNothing: async server => {
        const coach = await server.newCoach();
        await server.newClient({ coach });
        for (const path of ['/coach/plans', '/coach/exercises']) {
            for (const { id } of (await coach.get(path)).items) {
                await coach.delete(`${path}/${id}`);
            }
        }
        return coach;
    },
};
