/** What else the server works out afresh when a resource changes. */
export const FOLLOWERS = {
    assignments: ['scheduled-workouts', 'exercises'],
    'habit-entries': ['habits', 'badges'],
    habits: ['habit-entries', 'badges'],
    imports: ['daily-stats', 'measurements', 'meals', 'workout-logs', 'device-links', 'goals'],
    measurements: ['goals'],
    profile: ['assignments', 'scheduled-workouts', 'exercises'],
    'scheduled-workouts': ['assignments', 'exercises'],
    'workout-logs': ['assignments', 'scheduled-workouts', 'personal-bests', 'badges', 'goals'],
};

/** Every list of records has a key that starts so, and holds pages of `{ items, next }`. */
export const recordsKey = (clientId, resource) => ['clients', clientId, resource];

export const ROSTER_KEY = ['coach', 'roster'];
