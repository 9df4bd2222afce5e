import { expect, goOffline, goOnline, shown, test } from '../support/journey.js';

test('she stays signed in through a restart without signal, and is told when she is offline', async ({
    server,
    openPhone,
}) => {
    const phone = await openPhone(await server.newClient());

    await goOffline(phone);
    await phone.reload();
    await expect(shown(phone, 'Good morning, Helen')).toBeVisible();
    await expect(shown(phone, /^Offline\./)).toBeVisible();

    await goOnline(phone);
    await expect(shown(phone, /^Offline\./)).toBeHidden();
});
