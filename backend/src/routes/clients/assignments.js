import { assignmentChange, assignmentInput, assignmentRecord } from '@damson/domain/schemas/schedule';

import { deleteRecord } from '../../db/records.js';
import { readAssignments } from '../../db/scheduleReaders.js';
import { assignments } from '../../db/schema/schedule.js';
import { onlyCoach } from '../../http/guards.js';
import { inTurn } from '../../http/inTurn.js';
import { datedQuery, deleting, listing, saving } from '../../http/shapes.js';
import { saveAssignment, setAssignmentStatus } from '../../services/assignments.js';

const answerAfter = write =>
    inTurn(async (app, request) => {
        await write(app, request, { ...request.body, ...request.params });
        return readAssignments.one(app.db, request);
    });

const assignmentRoutes = async app => {
    app.snapshotParts.set('assignments', {
        record: assignmentRecord,
        load: request => readAssignments.recent(app.db, request),
    });

    app.get('/assignments', { schema: listing(assignmentRecord, datedQuery) }, request =>
        readAssignments.page(app.db, request),
    );

    app.put(
        '/assignments/:id',
        { schema: saving(assignmentInput, assignmentRecord), preValidation: onlyCoach },
        answerAfter(saveAssignment),
    );

    app.patch(
        '/assignments/:id',
        { schema: saving(assignmentChange, assignmentRecord), preValidation: onlyCoach },
        answerAfter(setAssignmentStatus),
    );

    app.delete(
        '/assignments/:id',
        { schema: deleting, preValidation: onlyCoach },
        inTurn(({ db }, { params }) => deleteRecord(db, assignments, params)),
    );
};

export default assignmentRoutes;
