import { WEEKDAYS } from '@damson/domain/dates';

import { day } from './clock';
import { HELEN } from './people';

const clientId = HELEN.id;
const SQUAT = {
    id: '00000000-0000-4000-8000-0000000000e1',
    name: 'Box squat',
    type: 'reps',
    loadKind: 'bodyweight',
};

export const WALK = {
    id: '00000000-0000-4000-8000-0000000000a1',
    clientId,
    title: 'A walk',
    kind: 'check',
    days: WEEKDAYS,
    active: true,
    reminderTime: '07:30',
    startDate: '2026-10-01',
    schedules: [{ from: '2026-10-01', days: WEEKDAYS, target: 1 }],
    createdAt: HELEN.createdAt,
};

/** Helen's records on a plan with a workout that many days from today for each of `offsets`. */
export const planWithWorkoutsOn = (...offsets) => ({
    exercises: [SQUAT],
    assignments: [
        {
            id: 'plan',
            clientId,
            title: 'Gentle start',
            weeks: 1,
            startDate: day(0),
            endDate: day(6),
            status: 'active',
            pauses: [],
        },
    ],
    'scheduled-workouts': offsets.map(offset => ({
        id: `legs${offset}`,
        clientId,
        assignmentId: 'plan',
        week: 1,
        date: day(offset),
        title: 'Legs',
        items: [{ exerciseId: SQUAT.id, sets: 3, reps: 10, restSec: 90 }],
        state: 'scheduled',
    })),
});
