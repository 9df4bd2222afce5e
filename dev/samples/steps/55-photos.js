import { randomUUID } from 'node:crypto';

import { PHOTO_VIEWS } from '@damson/domain/photos';

import { drawFigure } from '../drawFigure.js';

// On days when she also measured herself, so that the grid and Compare have figures to show.
const ALBUMS = {
    helen: {
        checkIns: [
            { age: 85, fullness: 1.25 },
            { age: 57, fullness: 0.9, hidden: 'back' },
            { age: 29, fullness: 0.6, views: ['front', 'side'] },
            { age: 1, fullness: 0.25 },
        ],
    },
    priya: {
        looks: { skin: '#B9835C', hair: '#262024', top: '#1F7A86' },
        checkIns: [
            { age: 71, fullness: 0.6 },
            { age: 8, fullness: 0.1 },
        ],
    },
};

export default async ({ clients, daysAgo, travelTo }) => {
    for (const [name, { looks, checkIns }] of Object.entries(ALBUMS)) {
        const client = clients[name];
        for (const { age, fullness, hidden, views = PHOTO_VIEWS } of checkIns) {
            const date = daysAgo(age);
            travelTo(date, '07:30');
            const addPhoto = async view => {
                const { path } = await client.upload(
                    'progress',
                    await drawFigure({ view, fullness, ...looks }),
                );
                await client.put(`${client.path}/photos/${randomUUID()}`, {
                    date,
                    view,
                    path,
                    onlyMe: view === hidden,
                });
            };
            await Promise.all(views.map(addPhoto));
        }
    }
};
