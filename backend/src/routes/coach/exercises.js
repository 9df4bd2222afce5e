import { exerciseInput, exerciseRecord } from '@damson/domain/schemas/exercises';

import { idParams, noContent, pageOf } from '../../http/shapes.js';
import { libraryOf, removeExercise, saveExercise } from '../../services/exercises.js';

const exerciseRoutes = async app => {
    app.get('/exercises', { schema: { response: { 200: pageOf(exerciseRecord) } } }, async ({ user }) => ({
        items: await libraryOf(app, user.id),
        next: null,
    }));

    app.put(
        '/exercises/:id',
        { schema: { params: idParams, body: exerciseInput, response: { 200: exerciseRecord } } },
        ({ user, params, body }) => saveExercise(app, { ...body, id: params.id, coachId: user.id }),
    );

    app.delete(
        '/exercises/:id',
        { schema: { params: idParams, response: noContent } },
        async ({ user, params }, reply) => {
            await removeExercise(app, user.id, params.id);
            return reply.code(204).send();
        },
    );
};

export default exerciseRoutes;
