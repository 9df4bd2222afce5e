import { expect, onTestFinished, vi } from 'vitest';

import { smallJpeg } from '../../backend/test/support/images.js';
import { newExercise } from '../../backend/test/support/training.js';
import { diaryOf } from './diary.js';
import { bringToFront, headlessPhone } from './headlessPhone.js';

/** A coached client who is signed in on a headless phone, until the test ends. */
export const busyClient = async server => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const { id: exerciseId } = await newExercise(coach, 'Box squat');
    const diary = diaryOf(client, { exerciseId, today: client.createdAt.slice(0, 10) });
    const phone = headlessPhone(server.url, { image: await smallJpeg(), retryDelay: () => 25 });
    let count = 0;

    await phone.launch();
    await phone.signIn(client);
    onTestFinished(phone.kill);

    return {
        coach,
        client,
        phone,
        write: async (...kinds) => {
            for (const kind of kinds) {
                await diary.write(phone.account(), kind, ++count);
            }
        },
        expectAllToArrive: async () => {
            bringToFront();
            await vi.waitFor(() => expect(phone.unsent()).toEqual([]), { timeout: 30_000, interval: 20 });
            expect(await diary.audit()).toEqual([]);
        },
    };
};
