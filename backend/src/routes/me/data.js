import { dayIn } from '@damson/domain/dates';

import { archiveOf } from '../../export/archive.js';
import { noContent } from '../../http/shapes.js';
import { closeAccount } from '../../services/deletion.js';

const ownDataRoutes = async app => {
    app.get(
        '/export',
        { exposeHeadRoute: false, schema: { description: 'A zip of her records as CSV, with her photos.' } },
        ({ user }, reply) =>
            reply
                .type('application/zip')
                .header(
                    'content-disposition',
                    `attachment; filename="damson-${dayIn(user.timeZone, app.now())}.zip"`,
                )
                .send(archiveOf(app, user)),
    );

    app.delete('', { schema: { response: noContent } }, async ({ user }, reply) => {
        await closeAccount(app, user.id);
        return reply.code(204).send();
    });
};

export default ownDataRoutes;
