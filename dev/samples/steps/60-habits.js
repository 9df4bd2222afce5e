import { randomUUID } from 'node:crypto';

import { weekdayOf, WEEKDAYS } from '@damson/domain/dates';

const PROTEIN = { title: 'Protein at breakfast', kind: 'check', days: WEEKDAYS };
const WATER = { title: 'Water', kind: 'count', targetCount: 8, unit: 'glasses', days: WEEKDAYS };
const WIND_DOWN = { title: 'Wind down by 22:00', kind: 'check', days: WEEKDAYS, reminderTime: '21:30' };
const PELVIC_FLOOR = { title: 'Pelvic floor', kind: 'check', days: [1, 3, 5] };

// `lapses` are how many days ago she let it slip.
const HABITS = {
    helen: [
        { habit: PROTEIN, age: 38, lapses: [12, 23, 24], todayValue: 1 },
        { habit: WATER, age: 30, lapses: [5, 9, 17], todayValue: 5 },
        { habit: WIND_DOWN, age: 14, lapses: [1, 4, 8, 9] },
    ],
    amara: [{ habit: PROTEIN, age: 10, lapses: [3] }],
    ruth: [{ habit: WATER, age: 12, lapses: [1, 2, 3, 4, 5, 6, 7] }],
    priya: [{ habit: PELVIC_FLOOR, age: 21, lapses: [] }],
    carol: [{ habit: WATER, age: 9, lapses: [6] }],
};

export default async ({ coach, clients, daysAgo, travelTo }) => {
    for (const [name, habits] of Object.entries(HABITS)) {
        const client = clients[name];
        for (const { habit, age, lapses, todayValue } of habits) {
            const path = `${client.path}/habits/${randomUUID()}`;
            await coach.put(path, { ...habit, startDate: daysAgo(age) });

            for (let ago = age; ago >= 0; ago--) {
                const value = ago === 0 ? todayValue : (habit.targetCount ?? 1);
                if (value && !lapses.includes(ago) && habit.days.includes(weekdayOf(daysAgo(ago)))) {
                    travelTo(daysAgo(ago), '20:00');
                    await client.put(`${path}/entries/${daysAgo(ago)}`, { value });
                }
            }
        }
    }
};
