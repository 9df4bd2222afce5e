import { dayIn } from '@damson/domain/dates';

import { archiveOf } from '../../export/archive.js';
import { inTurn } from '../../http/inTurn.js';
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

    app.delete(
        '',
        { schema: { response: noContent } },
        inTurn((app, { user }) => closeAccount(app, user)),
    );
};

export default ownDataRoutes;
