const WEEKS_PER_BLOCK = 4;

// Each of these gives an item from the week's place in the plan. A list holds one value per block.
const lift =
    (exercise, loadsKg, restSec = 90) =>
    ({ block, sets, reps }) => ({ exercise, sets, reps, restSec, suggestedKg: loadsKg[block] });

const move =
    (exercise, firstReps) =>
    ({ block, weekInBlock, sets }) => ({ exercise, sets, reps: firstReps[block] + weekInBlock, restSec: 60 });

const hold =
    (exercise, firstSeconds, loadsKg) =>
    ({ block, weekInBlock }) => ({
        exercise,
        sets: 2,
        seconds: firstSeconds[block] + (weekInBlock < 2 ? 0 : 5),
        restSec: 45,
        suggestedKg: loadsKg?.[block],
    });

/** `doses` has each week's [sets, reps]; reps climb through a block, and drop back when the load goes up. */
const plan = ({ title, doses, days }) => ({
    title,
    weeks: doses.length,
    workouts: doses.flatMap(([sets, reps], index) => {
        const block = Math.floor(index / WEEKS_PER_BLOCK);
        const place = { block, weekInBlock: index % WEEKS_PER_BLOCK, sets, reps };
        return days.map(day => ({ ...day, week: index + 1, items: day.items.map(itemAt => itemAt(place)) }));
    }),
});

const setsOf = (sets, repsByWeek) => repsByWeek.map(reps => [sets, reps]);

export const STARTER_PLANS = [
    plan({
        title: 'Strong foundations',
        doses: [...setsOf(2, [10]), ...setsOf(3, [10, 10, 12, 8, 10, 10, 12, 8, 10, 10, 12])],
        days: [
            {
                dayOfWeek: 1,
                title: 'Lower body',
                items: [
                    lift('goblet_squat', [8, 10, 12]),
                    lift('romanian_deadlift', [6, 8, 10]),
                    lift('step_up', [2, 3, 4], 60),
                    move('glute_bridge', [10, 12, 15]),
                    hold('plank', [20, 30, 40]),
                ],
            },
            {
                dayOfWeek: 3,
                title: 'Upper body',
                items: [
                    lift('floor_press', [4, 5, 6]),
                    lift('one_arm_row', [6, 8, 10], 60),
                    lift('shoulder_press', [3, 4, 5]),
                    move('dead_bug', [8, 10, 12]),
                    hold('farmers_carry', [30, 35, 40], [8, 10, 12]),
                ],
            },
            {
                dayOfWeek: 5,
                title: 'Full body',
                items: [
                    lift('goblet_squat', [8, 10, 12]),
                    move('incline_push_up', [5, 7, 9]),
                    lift('hip_thrust', [8, 10, 12]),
                    lift('one_arm_row', [6, 8, 10], 60),
                    hold('single_leg_stand', [20, 30, 40]),
                ],
            },
        ],
    }),
    plan({
        title: 'Gentle start',
        doses: setsOf(2, [8, 10, 10, 12]),
        days: [
            {
                dayOfWeek: 1,
                title: 'Stand and push',
                items: [
                    move('sit_to_stand', [7]),
                    move('wall_push_up', [7]),
                    move('band_row', [9]),
                    move('bird_dog', [6]),
                    hold('single_leg_stand', [15]),
                ],
            },
            {
                dayOfWeek: 4,
                title: 'Lift and carry',
                items: [
                    move('glute_bridge', [9]),
                    lift('floor_press', [2], 60),
                    move('band_row', [9]),
                    move('calf_raise', [9]),
                    hold('farmers_carry', [20], [4]),
                ],
            },
        ],
    }),
    plan({
        title: 'Gym strength',
        doses: [...setsOf(2, [10]), ...setsOf(3, [10, 10, 12, 8, 8, 10, 10])],
        days: [
            {
                dayOfWeek: 1,
                title: 'Press and pull',
                items: [
                    lift('leg_press', [40, 50], 120),
                    lift('bench_press', [6, 8]),
                    lift('lat_pulldown', [20, 25]),
                    move('calf_raise', [12, 15]),
                    hold('plank', [25, 35]),
                ],
            },
            {
                dayOfWeek: 3,
                title: 'Hinge and carry',
                items: [
                    lift('kettlebell_deadlift', [16, 20], 120),
                    lift('shoulder_press', [4, 5]),
                    lift('cable_row', [20, 25]),
                    lift('split_squat', [3, 4]),
                    hold('farmers_carry', [30, 40], [10, 12]),
                ],
            },
            {
                dayOfWeek: 5,
                title: 'Squat and thrust',
                items: [
                    lift('goblet_squat', [10, 12]),
                    lift('hip_thrust', [16, 20]),
                    lift('lat_pulldown', [20, 25]),
                    move('incline_push_up', [6, 9]),
                    hold('single_leg_stand', [25, 35]),
                ],
            },
        ],
    }),
];
