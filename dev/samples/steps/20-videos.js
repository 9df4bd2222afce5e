import { readFile } from 'node:fs/promises';

import { FILMED, videoFile } from '../videos/filmed.js';

export default async ({ coach, daysAgo, travelTo }) => {
    travelTo(daysAgo(110));
    const { items: exercises } = await coach.get('/coach/exercises');

    for (const exercise of exercises.filter(({ demonstration }) => FILMED.includes(demonstration))) {
        const { path } = await coach.upload('exercise', await readFile(videoFile(exercise.demonstration)));
        await coach.put(`/coach/exercises/${exercise.id}`, { ...exercise, videoPath: path });
    }
};
