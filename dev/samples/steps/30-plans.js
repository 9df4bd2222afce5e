import { randomUUID } from 'node:crypto';

import { addDays, mondayOf } from '@damson/domain/dates';

// Each is a client, a starter plan, and the week of it that today falls in.
const ASSIGNMENTS = [
    ['helen', 'Gentle start', 10],
    ['helen', 'Strong foundations', 6],
    ['amara', 'Gym strength', 5],
    ['ruth', 'Strong foundations', 4],
    ['priya', 'Strong foundations', 7],
    ['carol', 'Gentle start', 4],
];

export default async ({ coach, clients, today, travelTo }) => {
    const { items: plans } = await coach.get('/coach/plans');
    const monday = mondayOf(today);

    for (const [name, title, week] of ASSIGNMENTS) {
        const startDate = addDays(monday, (1 - week) * 7);
        travelTo(startDate);
        await coach.put(`${clients[name].path}/assignments/${randomUUID()}`, {
            planId: plans.find(plan => plan.title === title).id,
            startDate,
        });
    }

    // On one of the plan's rest days, Helen has moved the week's next workout, or else its last, to today.
    travelTo(today);
    const { helen } = clients;
    const path = `${helen.path}/scheduled-workouts`;
    const { items: newestFirst } = await helen.get(`${path}?from=${monday}&to=${addDays(monday, 6)}`);
    const due = newestFirst.findLast(workout => workout.date >= today) ?? newestFirst[0];
    await helen.patch(`${path}/${due.id}`, { date: today });
};
