/** The resources of which a client's phone always holds the recent part, to work without signal. */
export const SNAPSHOT_PARTS = [
    'assignments',
    'badges',
    'daily-stats',
    'device-links',
    'exercises',
    'goals',
    'habit-entries',
    'habits',
    'meals',
    'measurements',
    'nutrition-targets',
    'personal-bests',
    'photos',
    'scheduled-workouts',
    'workout-logs',
];
