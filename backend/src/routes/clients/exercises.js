import { exerciseRecord } from '@damson/domain/schemas/exercises';

import { clientParams, pageOf } from '../../http/shapes.js';
import { exercisesOf } from '../../services/clientExercises.js';

const exerciseRoutes = async app => {
    const load = ({ client }) => exercisesOf(app, client);

    app.snapshotParts.set('exercises', { record: exerciseRecord, load });

    app.get(
        '/exercises',
        { schema: { params: clientParams, response: { 200: pageOf(exerciseRecord) } } },
        async request => ({ items: await load(request), next: null }),
    );
};

export default exerciseRoutes;
