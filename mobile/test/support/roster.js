/** A client's profile as her coach's roster gives it. */
export const onRoster = (profile, standing) => ({
    ...profile,
    joinedOn: profile.joinedCoachAt.slice(0, 10),
    lastActivity: null,
    week: { due: 0, done: 0, missed: 0 },
    plan: null,
    unseenPain: null,
    reasons: ['no_plan'],
    ...standing,
});
