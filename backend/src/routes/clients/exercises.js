import { exerciseRecord } from '@damson/domain/schemas/exercises';

import { asOnePage, listing } from '../../http/shapes.js';
import { exercisesOf } from '../../services/exercises.js';

const exerciseRoutes = async app => {
    const load = ({ client }) => exercisesOf(app, client);

    app.snapshotParts.set('exercises', { record: exerciseRecord, load });

    app.get('/exercises', { schema: listing(exerciseRecord) }, asOnePage(load));
};

export default exerciseRoutes;
