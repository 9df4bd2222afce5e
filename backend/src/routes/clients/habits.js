import { day, id } from '@damson/domain/schemas/fields';
import { habitEntryInput, habitEntryRecord, habitInput, habitRecord } from '@damson/domain/schemas/habits';
import { eq } from 'drizzle-orm';

import { deleteRecord, listRecords, recordOf } from '../../db/clientRecords.js';
import { habitEntries, habits } from '../../db/schema/habits.js';
import { noFutureDate, onlyClient } from '../../http/guards.js';
import { clientParams, datedQuery, noContent, pageOf, recordParams } from '../../http/shapes.js';
import { notFound } from '../../refusals.js';
import { listHabits, recentHabitEntries, saveHabit, saveHabitEntry } from '../../services/habits.js';

const habitRoutes = async app => {
    // Both parts need the recent entries, which one request loads once.
    const loaded = new WeakMap();
    const entriesFor = request =>
        loaded.get(request) ?? loaded.set(request, recentHabitEntries(app.db, request.params)).get(request);

    app.snapshotParts.set('habit-entries', { record: habitEntryRecord, load: entriesFor });
    app.snapshotParts.set('habits', {
        record: habitRecord,
        load: request => listHabits(app, request.client.id, request.today, entriesFor(request)),
    });

    app.get(
        '/habits',
        { schema: { params: clientParams, response: { 200: pageOf(habitRecord) } } },
        async ({ client, today }) => ({
            items: await listHabits(app, client.id, today),
            next: null,
        }),
    );

    app.put(
        '/habits/:id',
        { schema: { params: recordParams, body: habitInput, response: { 200: habitRecord } } },
        ({ user, params, body, today }) =>
            saveHabit(app, { ...params, input: body, today, byCoach: user.role === 'coach' }),
    );

    app.delete(
        '/habits/:id',
        { schema: { params: recordParams, response: noContent } },
        async ({ params }, reply) => {
            await deleteRecord(app.db, habits, params.clientId, params.id);
            return reply.code(204).send();
        },
    );

    app.put(
        '/habits/:id/entries/:date',
        {
            preHandler: [onlyClient, noFutureDate],
            schema: {
                params: recordParams.extend({ date: day }),
                body: habitEntryInput,
                response: { 200: habitEntryRecord },
            },
        },
        ({ params, body, today }) =>
            saveHabitEntry(app, { ...params, habitId: params.id, value: body.value, today }),
    );

    app.get(
        '/habit-entries',
        {
            schema: {
                params: clientParams,
                querystring: datedQuery.extend({ habitId: id }),
                response: { 200: pageOf(habitEntryRecord) },
            },
        },
        async ({ client, query }) => {
            if ((await app.db.$count(habits, recordOf(habits, client.id, query.habitId))) === 0) {
                throw notFound();
            }
            return listRecords(app.db, habitEntries, client.id, query, {
                where: eq(habitEntries.habitId, query.habitId),
            });
        },
    );
};

export default habitRoutes;
