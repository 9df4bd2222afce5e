const profile = {
    emailConfirmed: true,
    hasPassword: true,
    birthYear: null,
    heightCm: null,
    units: 'metric',
    goal: null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    healthNote: null,
    workoutReminderTime: '18:00',
    pushToken: null,
    coachId: null,
    coachName: null,
    joinedCoachAt: null,
    createdAt: '2026-10-01T09:00:00.000Z',
};

export const JOANNA = {
    ...profile,
    id: '00000000-0000-4000-8000-00000000000c',
    role: 'coach',
    email: 'joanna@damson.example',
    displayName: 'Joanna Clarke',
};

export const HELEN = {
    ...profile,
    id: '00000000-0000-4000-8000-000000000001',
    role: 'client',
    email: 'helen@damson.example',
    displayName: 'Helen Marsh',
    birthYear: 1974,
    heightCm: 166,
    goal: 'fat_loss',
    coachId: JOANNA.id,
    coachName: JOANNA.displayName,
    joinedCoachAt: profile.createdAt,
};

export const NEWCOMER = {
    ...HELEN,
    role: null,
    displayName: null,
    birthYear: null,
    heightCm: null,
    goal: null,
    coachId: null,
    coachName: null,
};
