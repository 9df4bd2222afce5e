import { assignmentChange, assignmentInput, assignmentRecord } from '@damson/domain/schemas/schedule';
import { deleteRecord } from '../../db/clientRecords.js';
import { withScheduleOf } from '../../db/schedule.js';
import { assignmentReader } from '../../db/scheduleReaders.js';
import { assignments } from '../../db/schema/schedule.js';
import { onlyCoach } from '../../http/guards.js';
import { clientParams, datedQuery, noContent, pageOf, recordParams } from '../../http/shapes.js';
import { saveAssignment, setAssignmentStatus } from '../../services/assignments.js';

const writing = body => ({
    preValidation: onlyCoach,
    schema: { params: recordParams, body, response: { 200: assignmentRecord } },
});

const assignmentRoutes = async app => {
    const read = assignmentReader(app.db);
    app.snapshotParts.set('assignments', { record: assignmentRecord, load: read.recent });

    app.get(
        '/assignments',
        {
            schema: {
                params: clientParams,
                querystring: datedQuery,
                response: { 200: pageOf(assignmentRecord) },
            },
        },
        read.page,
    );

    const answerAfter = write => async request => {
        await write(app, request, { ...request.body, id: request.params.id });
        return read.one(request);
    };

    app.put('/assignments/:id', writing(assignmentInput), answerAfter(saveAssignment));
    app.patch('/assignments/:id', writing(assignmentChange), answerAfter(setAssignmentStatus));

    app.delete(
        '/assignments/:id',
        { preValidation: onlyCoach, schema: { params: recordParams, response: noContent } },
        async ({ client, params }, reply) => {
            await withScheduleOf(app.db, client.id, tx =>
                deleteRecord(tx, assignments, client.id, params.id),
            );
            return reply.code(204).send();
        },
    );
};

export default assignmentRoutes;
