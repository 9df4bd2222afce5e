import { addDays, daysBetween } from './dates.js';
import { sortBy } from './lists.js';
import { isOnHold, stateOn, workoutsBetween } from './schedule.js';
import { alphabetical } from './text.js';

/** Most pressing first. */
export const REASONS = ['pain', 'missed', 'quiet', 'plan_ending', 'no_plan'];
/** Of several on one day, the first is the one to tell her coach. */
export const ACTIVITY_KINDS = ['best', 'photo', 'workout', 'measurement', 'message', 'meal', 'habit'];

const MISSED_TO_FLAG = 2;
const QUIET_DAYS = 7;
const ENDING_DAYS = 7;

/** A coach looks back over seven whole days, and what there is of today. */
export const lookBackFrom = today => addDays(today, -7);

/** Today's workout is not due until she has done or skipped it. */
export const tallyWeek = (workouts, today) => {
    const states = workoutsBetween(workouts, lookBackFrom(today), today)
        .filter(workout => !isOnHold(workout))
        .filter(({ date, state }) => date < today || state === 'completed' || state === 'skipped')
        .map(workout => stateOn(workout, today));
    const count = wanted => states.filter(state => state === wanted).length;
    return { due: states.length, done: count('completed'), missed: count('missed') };
};

/** Takes the last day of each kind of activity, and gives `{ kind, date }` or null. */
export const lastActivityOf = dayByKind =>
    ACTIVITY_KINDS.map(kind => ({ kind, date: dayByKind[kind] }))
        .filter(({ date }) => date)
        .reduce((last, activity) => (last?.date >= activity.date ? last : activity), null);

/** Why a client needs her coach. `plan` is null unless one is active or paused. */
export const reasonsFor = ({ unseenPain, week, lastActivity, joinedOn, plan }, today) => {
    const applies = {
        pain: unseenPain !== null,
        missed: week.missed >= MISSED_TO_FLAG,
        quiet: [joinedOn, lastActivity?.date].every(day => !day || daysBetween(day, today) >= QUIET_DAYS),
        plan_ending: plan?.status === 'active' && daysBetween(today, plan.endDate) <= ENDING_DAYS,
        no_plan: plan === null,
    };
    return REASONS.filter(reason => applies[reason]);
};

/** Those who need her first, by their most pressing reason; then by name. */
export const inRosterOrder = clients =>
    sortBy(
        clients,
        ({ reasons }) => (reasons.length > 0 ? REASONS.indexOf(reasons[0]) : REASONS.length),
        ({ displayName }) => alphabetical(displayName ?? ''),
    );
