import { entryIdOf } from '@damson/domain/habits';

import { WALK } from './agenda';
import { day, TODAY } from './clock';
import { HELEN, JOANNA } from './people';
import { onRoster } from './roster';

let count = 0;
const newId = () => `00000000-0000-4000-8000-${String(++count).padStart(12, 'd')}`;
const newMedia = () => `/media/${newId()}`;
const at = (date, time) => new Date(`${date}T${time}`).toISOString();
const hers = fields => ({ id: newId(), clientId: HELEN.id, createdAt: HELEN.createdAt, ...fields });

const TYPED = { source: 'app', provider: null, externalId: null };

const exercises = [
    { name: 'Goblet squat', demonstration: 'goblet_squat' },
    { name: 'One-arm row', loadKind: 'per_dumbbell', videoPath: newMedia() },
    { name: 'Doorway hang', type: 'time', loadKind: 'bodyweight' },
].map(fields => ({
    id: newId(),
    coachId: JOANNA.id,
    type: 'reps',
    loadKind: 'single',
    cues: 'Breathe out on the effort.',
    videoPath: null,
    demonstration: null,
    easierId: null,
    archived: false,
    deletable: false,
    ...fields,
}));

const items = [
    { sets: 2, reps: 10, restSec: 90, suggestedKg: 12, note: 'Only as deep as the knee likes.' },
    { sets: 2, reps: 12, restSec: 60, suggestedKg: 8 },
    { sets: 1, seconds: 30, restSec: 0 },
].map((item, index) => ({ exerciseId: exercises[index].id, ...item }));

const plans = ['Strong foundations', 'Gym strength'].map(title => ({
    id: newId(),
    coachId: JOANNA.id,
    title,
    weeks: 4,
    clientCount: 1,
    workouts: [1, 2, 3, 4].map(week => ({ id: newId(), week, dayOfWeek: 1, title: 'Full body', items })),
}));

const assignments = plans.map((plan, index) =>
    hers({
        planId: plan.id,
        title: plan.title,
        weeks: 4,
        startDate: day(index * 28 - 14),
        endDate: day(index * 28 + 13),
        // A plan is done once another is to follow it.
        status: index === 0 ? 'done' : 'active',
        pausedOn: null,
        pauses: [],
        completedCount: index === 0 ? 2 : 0,
        totalCount: 4,
    }),
);

const scheduled = assignments.flatMap((assignment, index) =>
    plans[index].workouts.map(({ id, week, title }) =>
        hers({
            assignmentId: assignment.id,
            planWorkoutId: id,
            week,
            date: day(index * 28 + (week - 3) * 7),
            title,
            items,
            tailored: false,
            reminderTime: null,
            reminderOff: false,
            pausedOn: null,
        }),
    ),
);

const logs = [scheduled[1], scheduled[0]].map(({ id, date, title, week }) =>
    hers({
        ...TYPED,
        scheduledWorkoutId: id,
        date,
        title,
        startedAt: at(date, '18:05'),
        endedAt: at(date, '18:43'),
        planned: items,
        sets: [
            { itemNo: 1, setNo: 1, weightKg: 8 + week * 2, reps: 10 },
            { itemNo: 1, setNo: 2, weightKg: 8 + week * 2, reps: 9 },
            { itemNo: 3, setNo: 1, seconds: 30 },
        ].map(set => ({ exerciseId: items[set.itemNo - 1].exerciseId, ...set })),
        effort: 3,
        pain: week === 2,
        painSeenAt: null,
        note: 'The knee grumbled a little.',
    }),
);

const best = { metric: 'max_weight', value: 12, previousValue: 10 };

const goal = fields =>
    hers({
        title: null,
        unit: null,
        startDate: day(-30),
        dueDate: null,
        status: 'active',
        achievedOn: null,
        celebratedOn: null,
        ...fields,
    });

const meal = fields => hers({ ...TYPED, carbsG: 52, fatG: 0, note: null, photoPath: null, ...fields });

const messages = [
    { senderId: JOANNA.id, body: 'How is the knee today?', sentAt: at(TODAY, '07:45'), readAt: null },
    { senderId: HELEN.id, body: '', imagePath: newMedia(), sentAt: at(day(-1), '19:00') },
].map(fields => ({
    id: newId(),
    threadId: HELEN.id,
    coachId: JOANNA.id,
    imagePath: null,
    readAt: fields.sentAt,
    ...fields,
}));

/** Something of every kind, by resource, as the server gives it in the third week of Helen's plan. */
export const FULL_DIARY = {
    exercises,
    plans,
    assignments,
    'scheduled-workouts': scheduled.map(workout => {
        const log = logs.find(({ date }) => date === workout.date) ?? null;
        return { ...workout, log, state: log ? 'completed' : 'scheduled' };
    }),
    'workout-logs': logs,
    'personal-bests': [
        hers({ ...best, exerciseId: exercises[0].id, logId: logs[0].id, achievedAt: logs[0].startedAt }),
    ],
    badges: [
        hers({
            kind: 'personal_best',
            refId: exercises[0].id,
            detail: { logId: logs[0].id, exerciseName: exercises[0].name, bests: [best] },
            earnedAt: logs[0].startedAt,
        }),
    ],
    habits: [
        { ...WALK, settledThrough: null, settledStreak: 0, settledLongest: 0, streak: 3, longestStreak: 3 },
    ],
    'habit-entries': [-1, -2, -3]
        .map(day)
        .map(date => ({ id: entryIdOf(WALK.id, date), habitId: WALK.id, date, value: 1, done: true })),
    measurements: [
        ['weight', day(-1), 75.4],
        ['weight', day(-15), 76.1],
        ['weight', day(-29), 77],
        ['waist', day(-1), 83],
        ['waist', day(-29), 86],
    ].map(([site, date, value]) => hers({ ...TYPED, site, date, value, recordedAt: at(date, '07:15') })),
    goals: [
        goal({ metric: 'weight', startValue: 77, currentValue: 75.4, targetValue: 73, progress: 40 }),
        goal({
            metric: 'custom',
            title: 'Full press-ups',
            startValue: 0,
            currentValue: 5,
            targetValue: 5,
            progress: 100,
            status: 'achieved',
            achievedOn: day(-2),
            celebratedOn: day(-2),
        }),
    ],
    photos: [day(-1), day(-29)].flatMap(date =>
        ['front', 'side'].map(view => hers({ date, view, path: newMedia(), onlyMe: false, alignment: null })),
    ),
    meals: [
        meal({ date: TODAY, time: '07:40', slot: 'breakfast', name: 'Porridge', kcal: 340, proteinG: 14 }),
        meal({
            date: day(-1),
            time: null,
            slot: 'dinner',
            name: 'Salmon with lentils',
            kcal: 612,
            proteinG: null,
            note: 'Everyone ate it.',
            photoPath: newMedia(),
        }),
    ],
    'nutrition-targets': [hers({ startDate: day(-30), kcal: 1750, proteinG: 110, carbsG: 185, fatG: 63 })],
    'device-links': [hers({ provider: 'Wristband', status: 'connected', lastSyncAt: at(TODAY, '08:30') })],
    'daily-stats': [hers({ date: TODAY, steps: 0, sleepMin: 440, source: 'Wristband' })],
    messages,
    threads: [
        { id: HELEN.id, coachId: JOANNA.id, name: HELEN.displayName, unread: 0, lastMessage: messages[0] },
    ],
    clients: [
        onRoster(HELEN, {
            plan: assignments[0],
            lastActivity: { kind: 'workout', date: logs[0].date },
            unseenPain: { logId: logs[0].id, date: logs[0].date, title: logs[0].title, note: logs[0].note },
            reasons: ['pain'],
        }),
    ],
};
