import { randomUUID } from 'node:crypto';

import { openSocket } from '../../server/sockets.js';

// Each line is [days ago, time, who, words]. The last `unread` lines have not been seen.
const CONVERSATIONS = {
    helen: {
        unread: 1,
        lines: [
            [
                99,
                '10:05',
                'coach',
                'Welcome, Helen. I’ve read your note about your left knee, so we’ll keep lunges shallow. Write to me here whenever you like.',
            ],
            [
                99,
                '12:41',
                'client',
                'Thank you! A bit nervous. I haven’t lifted anything but shopping for years.',
            ],
            [99, '12:58', 'coach', 'Shopping counts. Start lighter than you think you need to.'],
            [6, '19:12', 'client', 'The scale is up a pound since yesterday and I did everything right.'],
            [
                6,
                '19:30',
                'coach',
                'That’s water, most likely from the session or a salty dinner. Look at the trend line, not the dot: it’s still heading down.',
            ],
            [6, '19:33', 'client', 'So it is. Stepping away from the scale.'],
            [1, '18:47', 'client', 'Carried both suitcases up to the loft today without stopping!'],
            [1, '18:48', 'client', 'Is it time to go heavier on the goblet squats?'],
            [
                1,
                '19:20',
                'coach',
                'That’s what all this is for. Yes: go up one dumbbell, and stop at 8 reps if your heels lift.',
            ],
            [1, '19:26', 'client', 'Will do.'],
            [0, '07:45', 'coach', 'Morning! How is the knee after all those stairs?'],
        ],
    },
    amara: {
        unread: 2,
        lines: [
            [
                9,
                '08:15',
                'coach',
                'Your rows have come on so well this month. How is the shoulder feeling overhead?',
            ],
            [9, '13:02', 'client', 'Fine so far, as long as I warm up properly.'],
            [1, '20:10', 'client', 'Spoke too soon. A sharp pinch in the right shoulder, so I stopped.'],
            [1, '20:11', 'client', 'Should I leave out the pressing this week?'],
        ],
    },
    ruth: {
        unread: 1,
        lines: [
            [8, '21:04', 'client', 'Mum is in hospital, so I may be a bit quiet.'],
            [8, '21:20', 'coach', 'I’m sorry, Ruth. Family first. The plan will wait for you.'],
            [2, '09:30', 'coach', 'Thinking of you. If a ten-minute walk is all that fits, that’s plenty.'],
        ],
    },
    priya: {
        unread: 1,
        lines: [
            [4, '12:20', 'client', 'Any ideas for more protein at breakfast? I can’t face another egg.'],
            [
                4,
                '12:52',
                'coach',
                'Greek yogurt with seeds, or a moong dal chilla with paneer. Either gets you to about 25 g.',
            ],
            [0, '08:10', 'client', 'The chilla was a hit. The children ate half of mine.'],
        ],
    },
    carol: {
        unread: 0,
        lines: [
            [3, '16:40', 'client', 'We’re away next weekend. Can I do that workout a day early?'],
            [
                3,
                '17:05',
                'coach',
                'Of course. Open it in Plan and move it to the day that suits you. Enjoy the break!',
            ],
        ],
    },
};

export default async ({ apiUrl, coach, clients, daysAgo, travelTo }) => {
    const askAs = async (person, event, payload) => {
        // Time travel outruns her token, and any request renews it.
        await person.get('/me');
        const { ask, socket } = await openSocket(apiUrl, person.tokens.accessToken);
        const { error } = await ask(event, payload).finally(() => socket.close());
        if (error) {
            throw new Error(`${event} was refused: ${error.message}`);
        }
    };

    for (const [name, { lines, unread }] of Object.entries(CONVERSATIONS)) {
        const client = clients[name];
        for (const [index, [days, time, who, body]] of lines.entries()) {
            const [sender, reader] = who === 'coach' ? [coach, client] : [client, coach];
            const id = randomUUID();
            travelTo(daysAgo(days), time);
            await askAs(sender, 'message:send', { id, threadId: client.id, body });
            if (index < lines.length - unread) {
                await askAs(reader, 'read', { threadId: client.id, ids: [id] });
            }
        }
    }
};
