import { randomUUID } from 'node:crypto';

import { instantAt, toDayNumber } from '@damson/domain/dates';
import { stepLoad } from '@damson/domain/loads';
import { addSeconds, numberSets } from '@damson/domain/workoutLogs';

// `logs` says what is special about a log, counting back from her latest, and `missed` counts likewise.
const STORIES = {
    helen: {
        time: '18:05',
        missed: [8, 19],
        logs: {
            0: { effort: 3, note: 'Felt strong today. The knee behaved itself.' },
            2: { effort: 2, extraReps: 1 },
            4: { effort: 4, note: 'Slept badly, so the last sets were a grind.' },
            9: { effort: 3, note: 'Carried the shopping in one trip!' },
        },
        walks: [2, 5, 12, 19],
    },
    amara: {
        time: '07:10',
        logs: {
            0: {
                effort: 4,
                pain: true,
                swaps: true,
                note: 'Sharp pinch in my right shoulder while warming up, so I took the easier version.',
            },
        },
    },
    ruth: { time: '10:30', quietDays: 8, missed: [3], walks: [8] },
    priya: { time: '06:45', logs: { 1: { effort: 2, note: 'Ready for heavier dumbbells, I think.' } } },
    carol: { time: '16:00', logs: { 0: { effort: 3 } } },
};

const setsOf = (item, { exercise, units, back, extraReps = 0 }) => {
    // She began well under the plan's loads, and has worked up to them.
    const share = Math.max(0.5, 0.98 - back * 0.025);
    const isLoaded = item.suggestedKg && exercise.loadKind !== 'bodyweight';
    return Array.from({ length: item.sets }, () => ({
        exerciseId: exercise.id,
        weightKg: isLoaded ? stepLoad(item.suggestedKg * share, 1, units) : null,
        reps: item.reps && item.reps + extraReps,
        seconds: item.seconds,
    }));
};

/** Swaps the first exercise that has an easier version. */
const withSwap = (items, exercises) => {
    const easier = item => exercises.get(item.exerciseId).easierId;
    const swapped = items.find(easier);
    return items.map(item => (item === swapped ? { ...item, swappedForId: easier(item) } : item));
};

export default async ({ coach, clients, timeZone, daysAgo }) => {
    const { items: library } = await coach.get('/coach/exercises');
    const exercises = new Map(library.map(exercise => [exercise.id, exercise]));

    const train = async ([name, { time, quietDays = 1, missed = [], logs = {}, walks = [] }]) => {
        const client = clients[name];
        const save = (startedAt, minutes, fields) =>
            client.put(`${client.path}/workout-logs/${randomUUID()}`, {
                startedAt,
                endedAt: addSeconds(startedAt, minutes * 60),
                ...fields,
            });
        const { items: newestFirst } = await client.get(
            `${client.path}/scheduled-workouts?to=${daysAgo(quietDays)}`,
        );
        const done = [...newestFirst.entries()].filter(([back]) => !missed.includes(back)).reverse();

        for (const [back, { id, date, items }] of done) {
            const { swaps, extraReps, ...feedback } = logs[back] ?? {};
            const planned = swaps ? withSwap(items, exercises) : items;
            const groups = planned.map((item, index) => {
                const exercise = exercises.get(item.swappedForId ?? item.exerciseId);
                return {
                    itemNo: index + 1,
                    sets: setsOf(item, { exercise, units: client.units, back, extraReps }),
                };
            });
            await save(instantAt(timeZone, date, time), 31 + ((toDayNumber(date) * 5) % 12), {
                scheduledWorkoutId: id,
                planned,
                sets: numberSets(groups),
                ...feedback,
            });
        }
        for (const count of walks) {
            await save(instantAt(timeZone, daysAgo(count), '12:30'), 35 + count, { title: 'Walk', sets: [] });
        }
    };

    await Promise.all(Object.entries(STORIES).map(train));
};
