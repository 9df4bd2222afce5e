import { randomUUID } from 'node:crypto';

import { toMetric } from '@damson/domain/units';

const pounds = value => toMetric(value, 'mass', 'imperial');
const inches = value => toMetric(value, 'length', 'imperial');

const GOALS = {
    helen: [
        { metric: 'weight', startValue: pounds(161), targetValue: pounds(152), age: 98, dueIn: 45 },
        { metric: 'waist', startValue: inches(33.2), targetValue: inches(32), age: 98 },
        { metric: 'waist', startValue: inches(32), targetValue: inches(30.5), age: 14, dueIn: 80 },
        { metric: 'workouts_per_week', startValue: 0, targetValue: 4, age: 0 },
        { metric: 'steps', startValue: 5000, targetValue: 10_000, age: 10 },
        {
            metric: 'custom',
            title: 'Full press-ups',
            unit: 'reps',
            startValue: 0,
            currentValue: 4,
            targetValue: 10,
            age: 40,
        },
    ],
    amara: [{ metric: 'weight', startValue: 61.2, targetValue: 64, age: 56, dueIn: 90 }],
    ruth: [{ metric: 'weight', startValue: 78.4, targetValue: 73, age: 44 }],
    priya: [{ metric: 'waist', startValue: 80, targetValue: 75, age: 77, dueIn: 30 }],
    carol: [
        {
            metric: 'custom',
            title: 'Plank',
            unit: 'seconds',
            startValue: 20,
            currentValue: 35,
            targetValue: 60,
            age: 28,
        },
    ],
};

export default async ({ coach, clients, today, daysAgo }) => {
    for (const [name, goals] of Object.entries(GOALS)) {
        for (const { age, dueIn, ...goal } of goals) {
            const path = `${clients[name].path}/goals/${randomUUID()}`;
            const { status } = await coach.put(path, {
                ...goal,
                startDate: daysAgo(age),
                dueDate: dueIn ? daysAgo(-dueIn) : null,
            });
            if (status === 'achieved') {
                await clients[name].patch(path, { celebratedOn: today });
            }
        }
    }
};
