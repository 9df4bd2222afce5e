import { randomUUID } from 'node:crypto';

import { addSeconds } from '@damson/domain/workoutLogs';
import sharp from 'sharp';

import { messages } from '../src/db/schema/chat.js';
import { measurements } from '../src/db/schema/measurements.js';
import { smallJpeg } from './support/images.js';
import { assign, complete, newPlan, workoutsOf } from './support/schedule.js';
import { testServer, TODAY } from './support/testServer.js';
import { unzip } from './support/unzip.js';

const server = testServer();

const exportOf = async ({ tokens }) => {
    const response = await fetch(`${server.url}/me/export`, {
        headers: { authorization: `Bearer ${tokens.accessToken}` },
    });
    expect(response.headers.get('content-disposition')).toBe(`attachment; filename="damson-${TODAY}.zip"`);
    const files = await unzip(Buffer.from(await response.arrayBuffer()));
    return { files, sheet: name => String(files.get(`${name}.csv`)), everything: [...files.values()].join() };
};

let saidCount = 0;

// No two messages of a thread may share an instant.
const say = (sender, body, client, coach) =>
    server.app.db.insert(messages).values({
        threadId: client.id,
        coachId: coach.id,
        senderId: sender.id,
        body,
        sentAt: addSeconds(`${TODAY}T09:00:00.000Z`, ++saidCount),
    });

test('her export holds her sets by exercise name, and her photos under the names that their sheet gives', async () => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await assign(coach, client, await newPlan(coach), TODAY);
    await complete(client, (await workoutsOf(client))[0], { weightKg: 32.5 });
    const { path } = await client.upload('progress', await smallJpeg());
    const { id } = await client.put(`${client.path}/photos/${randomUUID()}`, {
        date: TODAY,
        view: 'side',
        path,
        onlyMe: true,
    });

    const { files, sheet } = await exportOf(client);

    const photo = `photos/${TODAY}_side_${id}.jpg`;
    expect(sheet('workout_sets')).toMatch(/"2027-01-11".*32\.5.*"Box squat"/);
    expect(sheet('photos')).toContain(photo);
    expect(await sharp(files.get(photo)).metadata()).toMatchObject({ format: 'jpeg', width: 60 });
});

test.each(['=SUM(A1:A9)', '+1 day', '-2 sizes', '@home'])(
    'the text %s cannot run as a formula',
    async healthNote => {
        const { sheet } = await exportOf(await server.newClient({ healthNote }));

        expect(sheet('profile')).toContain(`,"'${healthNote}",`);
    },
);

test('accents, quotes, commas and line breaks come through', async () => {
    const { sheet } = await exportOf(await server.newClient({ healthNote: 'Zoë says "knees, then\nhips"' }));

    expect(sheet('profile')).toMatch(/^\ufeff.*"Zoë says ""knees, then\nhips"""/s);
});

test('an export holds no secret, and nothing of a former coach or of anyone else', async () => {
    const [former, coach] = [await server.newCoach({ displayName: 'Former Coach' }), await server.newCoach()];
    const client = await server.newClient({ coach: former, pushToken: 'her-push-token' });
    const other = await server.newClient({ coach });
    await say(former, 'From her former coach', client, former);
    await say(client, 'To her former coach', client, former);
    await client.post('/me/coach', await coach.get('/coach/invite'));
    await say(coach, 'From her coach', client, coach);
    await say(client, 'To her coach', client, coach);
    await say(coach, 'To someone else', other, coach);

    const [hers, coachs] = [await exportOf(client), await exportOf(coach)];

    expect([...hers.files.keys()]).toEqual(['profile.csv', 'messages.csv']);
    expect(
        hers
            .sheet('messages')
            .match(/(To|From) [a-z ]+/g)
            .sort(),
    ).toEqual(['From her coach', 'To her coach', 'To her former coach']);
    expect(hers.everything).not.toMatch(
        new RegExp(`argon2|her-push-token|Former Coach|${other.id}|${coach.email}`),
    );
    expect([...coachs.files.keys()].sort()).toEqual([
        'exercises.csv',
        'messages.csv',
        'plans.csv',
        'profile.csv',
    ]);
    expect(coachs.everything).not.toMatch(/To her coach|Helen/);
});

test('a long sheet has one byte order mark, one header and every row', async () => {
    const client = await server.newClient();
    const reading = { clientId: client.id, date: TODAY, site: 'weight', value: 70 };
    await server.app.db.insert(measurements).values(Array(1001).fill(reading));

    const sheet = (await exportOf(client)).sheet('measurements');

    expect(sheet.lastIndexOf('\ufeff')).toBe(0);
    expect(sheet.match(/"site"/g)).toHaveLength(1);
    expect(new Set(sheet.trimEnd().split('\n')).size).toBe(1002);
});
