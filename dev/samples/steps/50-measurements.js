import { randomUUID } from 'node:crypto';

import { instantAt } from '@damson/domain/dates';
import { quantityOf } from '@damson/domain/measurements';
import { roundTo } from '@damson/domain/numbers';
import { toMetric } from '@damson/domain/units';

// Each site runs from a first to a last value, in her units, over the `days` before she last measured.
const COURSES = {
    helen: {
        days: 98,
        weighsEvery: 2,
        sites: {
            weight: [161, 154],
            waist: [33.2, 31.5],
            hips: [41, 40],
            chest: [38.2, 37.5],
            arm: [12.2, 11.9],
            thigh: [23.6, 22.8],
            body_fat: [34, 31.2],
        },
    },
    amara: { days: 56, weighsEvery: 4, sites: { weight: [61.2, 62.6], arm: [27, 28.2], thigh: [53, 54.4] } },
    ruth: { days: 35, weighsEvery: 7, quietFor: 9, sites: { weight: [78.4, 78], waist: [93, 92.5] } },
    priya: { days: 77, weighsEvery: 7, sites: { weight: [64.5, 62.1], waist: [80, 76.5] } },
    carol: { days: 28, weighsEvery: 4, sites: { weight: [66, 66.3], waist: [82, 81] } },
};

const readingsOf = (client, { days, weighsEvery, quietFor = 1, sites }, daysAgo) =>
    Object.entries(sites).flatMap(([site, [first, last]]) => {
        const every = site === 'weight' ? weighsEvery : 14;
        return Array.from({ length: Math.floor(days / every) + 1 }, (_, index) => {
            const before = index * every;
            const wobble = Math.sin(index * index * 1.7) * last * (site === 'weight' ? 0.006 : 0.003);
            const typed = roundTo(last + (first - last) * (before / days) + wobble, 1);
            return {
                site,
                date: daysAgo(quietFor + before),
                value: toMetric(typed, quantityOf(site), client.units),
            };
        });
    });

export default async ({ clients, daysAgo, timeZone }) => {
    for (const [name, course] of Object.entries(COURSES)) {
        const client = clients[name];
        for (const reading of readingsOf(client, course, daysAgo)) {
            await client.put(`${client.path}/measurements/${randomUUID()}`, {
                ...reading,
                recordedAt: instantAt(timeZone, reading.date, '07:15'),
            });
        }
    }
};
