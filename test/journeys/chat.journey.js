import { randomUUID } from 'node:crypto';

import { smallJpeg } from '../../backend/test/support/images.js';
import {
    chooseFile,
    control,
    expect,
    fill,
    goOffline,
    goOnline,
    openTab,
    shown,
    tap,
    test,
    TODAY,
} from '../support/journey.js';

const send = async (phone, text) => {
    await fill(phone, 'Message', text);
    await tap(phone, 'Send');
};

test('acceptance check 7: a message written offline is queued, then sent, received, read and answered', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const [helen, joanna] = await Promise.all([
        openPhone(await server.newClient({ coach })),
        openPhone(coach),
    ]);
    const words = '<b>Done</b> & {{dusted}}';
    await openTab(helen, 'Chat');
    await expect(shown(helen, 'Say hello to Joanna')).toBeVisible();

    await goOffline(helen);
    await send(helen, words);
    await expect(shown(helen, 'Queued')).toBeVisible();
    await goOnline(helen);
    await expect(shown(helen, /· Sent$/)).toBeVisible();

    await tap(joanna, 'Chat, 1 unread', 'tab');
    await expect(shown(joanna, words)).toBeVisible();
    await expect(shown(helen, /· Sent$/)).toBeVisible();
    await shown(joanna, words).click();
    await expect(shown(helen, /· Read$/)).toBeVisible();

    await fill(joanna, 'Message', 'Like this');
    await expect(shown(helen, 'Joanna is typing…')).toBeVisible();
    await openTab(helen, 'Today');
    await tap(joanna, 'Add a photo');
    await chooseFile(joanna, 'Choose from library', await smallJpeg());
    await expect(control(joanna, 'button', 'Remove photo')).toBeVisible();
    await tap(joanna, 'Send');

    await expect(control(helen, 'tab', 'Chat, 1 unread')).toBeVisible();
    await expect(shown(joanna, /· Sent$/)).toBeVisible();
    await openTab(helen, 'Chat');
    await expect(shown(joanna, /· Read$/)).toBeVisible();
    await expect(control(helen, 'tab', 'Chat')).toBeVisible();
    const photo = control(helen, 'button', 'Photo from Joanna');
    await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 60);
    await photo.click();
    await expect(shown(helen, 'Photo from Joanna')).toBeVisible();
});

test('what one side changes appears for the other without a refresh, also after time offline', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const [helen, joanna] = await Promise.all([openPhone(client), openPhone(coach)]);
    const [plan] = (await coach.get('/coach/plans')).items;
    await openTab(helen, 'Chat');
    await send(helen, 'Ready when you are');
    await expect(control(joanna, 'tab', 'Chat, 1 unread')).toBeVisible();
    await openTab(helen, 'Plan');
    await expect(shown(helen, 'No plan yet')).toBeVisible();

    await coach.put(`${client.path}/assignments/${randomUUID()}`, { planId: plan.id, startDate: TODAY });
    await expect(shown(helen, plan.title)).toBeVisible();

    await server.newClient({ coach, displayName: 'Ruth Bellamy' });
    await expect(shown(joanna, /^Ruth/)).toBeVisible();

    await goOffline(joanna);
    await server.newClient({ coach, displayName: 'Priya Nair' });
    await goOnline(joanna);
    await expect(shown(joanna, /^Priya/)).toBeVisible();
});
