import { instant } from '@damson/domain/schemas/fields';
import { messageRecord } from '@damson/domain/schemas/messages';

import { listing, pageQuery } from '../../http/shapes.js';
import { listMessages } from '../../services/messages.js';

const querystring = pageQuery.extend({ since: instant.optional(), cursor: instant.optional() });

const messageRoutes = async app => {
    app.get('/messages', { schema: listing(messageRecord, querystring) }, ({ client, query }) =>
        listMessages(app, client, query),
    );
};

export default messageRoutes;
