import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

import { MEGABYTE } from '@damson/domain/media';

import { plainImage } from './images.js';
import { formOf } from './media.js';
import { logOn, newExercise, setsOf } from './training.js';

/** The answer to a request that states its length, and has yet to send a byte of it. */
const announce = async (url, person, type, length) => {
    const headers = {
        authorization: `Bearer ${person.tokens.accessToken}`,
        'content-type': type,
        'content-length': length,
    };
    const request = http.request(url, { method: 'POST', headers });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    return { status: response.statusCode, body: await json(response).finally(() => request.destroy()) };
};

/** `[what, words, send]` for each limit: `send()` goes just past it, and the refusal has the `words`. */
export const pastLimits = async server => {
    const coach = await server.newCoach();
    const [client, loner] = [await server.newClient({ coach }), await server.newClient()];
    const exercise = await newExercise(coach, 'Box squat');
    const hugeImage = await plainImage(7746, 7746)
        .toColourspace('b-w')
        .jpeg({ optimiseCoding: false })
        .toBuffer();

    const upload = (person, purpose, megabytes) => () =>
        announce(
            `${server.url}/media?purpose=${purpose}`,
            person,
            'multipart/form-data; boundary=b',
            megabytes * MEGABYTE,
        );
    const sendImage = bytes => () => client.request('POST', '/media?purpose=progress', formOf(bytes));
    const changeProfile = body => () => client.request('PATCH', '/me', body);
    const log = sets => () =>
        client.request('PUT', `${client.path}/workout-logs/${randomUUID()}`, logOn('2024-03-05', sets));
    const plan = (workoutCount, itemCount) => {
        const items = Array(itemCount).fill({ exerciseId: exercise.id, sets: 3, reps: 8, restSec: 60 });
        const workouts = Array.from({ length: workoutCount }, () => ({
            id: randomUUID(),
            week: 1,
            dayOfWeek: 1,
            title: 'Legs',
            items,
        }));
        return () =>
            coach.request('PUT', `/coach/plans/${randomUUID()}`, { title: 'Big', weeks: 1, workouts });
    };
    const afterTen = async send => {
        await Promise.all(Array.from({ length: 10 }, send));
        return send;
    };

    return [
        ['an image of 26 MB', '25 MB', upload(client, 'progress', 26)],
        ['an image of over 60 megapixels', '60 megapixels', sendImage(hugeImage)],
        ['a GIF', 'JPEG, PNG, WebP or HEIC', sendImage(await plainImage().gif().toBuffer())],
        ['a video of 301 MB', '300 MB', upload(coach, 'exercise', 301)],
        [
            'JSON of over 1 MB',
            '1 MB',
            () => announce(`${server.url}/me/coach`, client, 'application/json', MEGABYTE + 1),
        ],
        ['a name of 121 characters', '120 characters', changeProfile({ displayName: 'x'.repeat(121) })],
        ['a note of 4,001 characters', '4,000 characters', changeProfile({ healthNote: 'x'.repeat(4001) })],
        ['31 exercises in a workout', '30 exercises', plan(1, 31)],
        ['751 workouts in a plan', '750 workouts', plan(751, 1)],
        ['301 sets in a log', '300 sets', log(Array(301).fill(setsOf(exercise, 10, 8)[0]))],
        ['300,000 empty sets', '20,000 list items', log(Array(300_000).fill({}))],
        [
            '1,001 records in an import',
            '1,000 records',
            () =>
                client.request('POST', `${client.path}/imports`, {
                    provider: 'Phone',
                    records: Array(1001).fill({}),
                }),
        ],
        [
            'an eleventh wrong password',
            '10 wrong passwords',
            await afterTen(() =>
                server.stranger.request('POST', '/auth/login', { email: loner.email, password: 'wrong' }),
            ),
        ],
        [
            'an eleventh wrong invite code',
            '10 wrong invite codes',
            await afterTen(() => loner.request('POST', '/me/coach', { code: 'WRONG' })),
        ],
    ];
};
