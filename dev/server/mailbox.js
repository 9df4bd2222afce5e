import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK } from './settings.js';

/** A real SMTP server that keeps what it is sent, newest first. */
export const startMailbox = async ({ port = 0 } = {}) => {
    const mails = [];
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData: (stream, session, done) =>
            simpleParser(stream).then(({ messageId, to, subject, text, html }) => {
                mails.unshift({ id: messageId, to: to.text, subject, text, html });
                done();
            }, done),
    });
    const server = smtp.listen(port, LOOPBACK);
    await once(server, 'listening');

    return {
        mails,
        url: `smtp://${LOOPBACK}:${server.address().port}`,
        close: () => new Promise(resolve => smtp.close(resolve)),
    };
};
