import { exerciseInput, exerciseRecord } from '@damson/domain/schemas/exercises';

import { inTurn } from '../../http/inTurn.js';
import { asOnePage, idParams, noContent, pageOf } from '../../http/shapes.js';
import { libraryOf, removeExercise, saveExercise } from '../../services/exercises.js';

const exerciseRoutes = async app => {
    app.get(
        '/exercises',
        { schema: { response: { 200: pageOf(exerciseRecord) } } },
        asOnePage(({ user }) => libraryOf(app, user.id)),
    );

    app.put(
        '/exercises/:id',
        { schema: { params: idParams, body: exerciseInput, response: { 200: exerciseRecord } } },
        inTurn((app, { user, params, body }) => saveExercise(app, { ...body, ...params, coachId: user.id })),
    );

    app.delete(
        '/exercises/:id',
        { schema: { params: idParams, response: noContent } },
        inTurn((app, { user, params }) => removeExercise(app, { ...params, coachId: user.id })),
    );
};

export default exerciseRoutes;
