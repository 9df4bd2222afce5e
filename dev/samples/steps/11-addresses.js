import { confirmAddress } from '../../server/letters.js';

// Left unconfirmed, they would lose their coach on first signing in by mail.
export default async ({ coach, clients, mails }) => {
    await Promise.all([coach, ...Object.values(clients)].map(person => confirmAddress(mails, person)));
    mails.length = 0;
};
