import { day, id } from '@damson/domain/schemas/fields';
import { habitEntryInput, habitEntryRecord, habitInput, habitRecord } from '@damson/domain/schemas/habits';

import { listHabitEntries, listHabits, recentHabitEntries } from '../../db/habitReaders.js';
import { deleteRecord } from '../../db/records.js';
import { habits } from '../../db/schema/habits.js';
import { noFutureDate, onlyClient } from '../../http/guards.js';
import { inTurn } from '../../http/inTurn.js';
import { asOnePage, datedQuery, deleting, listing, recordParams, saving } from '../../http/shapes.js';
import { saveHabit, saveHabitEntry } from '../../services/habits.js';

const habitRoutes = async app => {
    // Both parts need the recent entries, which one request loads once.
    const loaded = new WeakMap();
    const loadEntries = request =>
        loaded.get(request) ?? loaded.set(request, recentHabitEntries(app.db, request.params)).get(request);
    const loadHabits = request => listHabits(app.db, request.client.id, request.today, loadEntries(request));

    app.snapshotParts.set('habit-entries', { record: habitEntryRecord, load: loadEntries });
    app.snapshotParts.set('habits', { record: habitRecord, load: loadHabits });

    app.get('/habits', { schema: listing(habitRecord) }, asOnePage(loadHabits));

    app.put(
        '/habits/:id',
        { schema: saving(habitInput, habitRecord) },
        inTurn((app, { user, params, body, today }) =>
            saveHabit(app, { ...body, ...params }, { today, byCoach: user.role === 'coach' }),
        ),
    );

    app.delete(
        '/habits/:id',
        { schema: deleting },
        inTurn(({ db }, { params }) => deleteRecord(db, habits, params)),
    );

    app.put(
        '/habits/:id/entries/:date',
        {
            schema: {
                ...saving(habitEntryInput, habitEntryRecord),
                params: recordParams.extend({ date: day }),
            },
            preValidation: onlyClient,
            preHandler: noFutureDate,
        },
        inTurn((app, { params: { id: habitId, ...place }, body, today }) =>
            saveHabitEntry(app, { ...body, ...place, habitId }, today),
        ),
    );

    app.get(
        '/habit-entries',
        { schema: listing(habitEntryRecord, datedQuery.extend({ habitId: id })) },
        ({ client, query }) => listHabitEntries(app.db, client.id, query),
    );
};

export default habitRoutes;
