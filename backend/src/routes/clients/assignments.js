import { assignmentChange, assignmentInput, assignmentRecord } from '@damson/domain/schemas/schedule';
import { deleteRecord } from '../../db/clientRecords.js';
import { listAssignments, withScheduleOf } from '../../db/schedule.js';
import { assignments } from '../../db/schema/schedule.js';
import { onlyCoach } from '../../http/guards.js';
import { clientParams, datedQuery, noContent, pageOf, recordParams } from '../../http/shapes.js';
import { saveAssignment, setAssignmentStatus } from '../../services/assignments.js';

const writing = body => ({
    preValidation: onlyCoach,
    schema: { params: recordParams, body, response: { 200: assignmentRecord } },
});

const assignmentRoutes = async app => {
    app.snapshotParts.set('assignments', {
        record: assignmentRecord,
        load: async request => (await listAssignments(app.db, request, { recent: true })).items,
    });

    app.get(
        '/assignments',
        {
            schema: {
                params: clientParams,
                querystring: datedQuery,
                response: { 200: pageOf(assignmentRecord) },
            },
        },
        request => listAssignments(app.db, request, request.query),
    );

    const answerAfter = write => async request => {
        const { id } = request.params;
        await write(app, request, { ...request.body, id });
        return (await listAssignments(app.db, request, { id })).items[0];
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
