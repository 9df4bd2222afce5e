import { randomUUID } from 'node:crypto';

import { addPhoto } from '../../backend/test/support/media.js';
import { logOn, saveLog } from '../../backend/test/support/training.js';
import { control, expect, shown, tap, test, TODAY } from '../support/journey.js';

const REPLIES = [
    { way: ['History', /^Walk/], opening: 'About Walk, 10 Jan: ' },
    { way: ['Nutrition', /^Porridge/], opening: 'About your breakfast on 11 Jan (Porridge): ' },
    { way: ['Photos', /^Front/], opening: 'About your photos from 11 January: ' },
];

test('a coach replies from a log, a meal and a photo, and each message names its subject', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await saveLog(client, logOn('2027-01-10', [], { title: 'Walk' }));
    await addPhoto(client, { date: TODAY });
    await client.put(`${client.path}/meals/${randomUUID()}`, {
        date: TODAY,
        slot: 'breakfast',
        name: 'Porridge',
        kcal: 300,
    });
    const phone = await openPhone(coach);
    const message = control(phone, 'textbox', 'Message');
    await tap(phone, /^Helen Marsh/);

    for (const { way, opening } of REPLIES) {
        for (const name of [...way, /^Reply about/]) {
            await tap(phone, name);
        }
        await expect(message).toBeFocused();
        await phone.keyboard.insertText('lovely.');
        await tap(phone, 'Send');
        await expect(message).toHaveValue('');
        await expect(shown(phone, `${opening}lovely.`)).toBeVisible();
        for (let depth = 0; depth <= way.length; depth++) {
            await tap(phone, 'Back');
        }
    }
    expect((await client.get(`${client.path}/messages`)).items).toHaveLength(REPLIES.length);
});
