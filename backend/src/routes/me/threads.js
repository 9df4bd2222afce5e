import { threadRecord } from '@damson/domain/schemas/messages';

import { asOnePage, pageOf } from '../../http/shapes.js';
import { listThreads } from '../../services/threads.js';

const threadRoutes = async app => {
    app.get(
        '/threads',
        { schema: { response: { 200: pageOf(threadRecord) } } },
        asOnePage(({ user }) => listThreads(app, user)),
    );
};

export default threadRoutes;
