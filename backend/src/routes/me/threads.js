import { threadRecord } from '@damson/domain/schemas/messages';

import { pageOf } from '../../http/shapes.js';
import { listThreads } from '../../services/threads.js';

const threadRoutes = async app => {
    app.get('/threads', { schema: { response: { 200: pageOf(threadRecord) } } }, async ({ user }) => ({
        items: await listThreads(app, user),
        next: null,
    }));
};

export default threadRoutes;
