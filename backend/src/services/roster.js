import { statusOn } from '@damson/domain/assignments';
import { dayIn } from '@damson/domain/dates';
import { inRosterOrder, lastActivityOf, reasonsFor, tallyWeek } from '@damson/domain/roster';

import { readRosterFacts } from '../db/rosterFacts.js';
import { clientsOf } from '../db/users.js';

const judge = (client, today, { lastDays, lastWroteAt, unseenPain, assignment, workouts }) => {
    const { timeZone } = client;
    const standing = {
        joinedOn: dayIn(timeZone, client.joinedCoachAt ?? client.createdAt),
        lastActivity: lastActivityOf({
            ...lastDays,
            message: lastWroteAt && dayIn(timeZone, lastWroteAt),
        }),
        week: tallyWeek(
            workouts.map(workout => ({ ...workout, pausedOn: assignment?.pausedOn })),
            today,
        ),
        plan: assignment && statusOn(assignment, today) !== 'done' ? assignment : null,
        unseenPain,
    };
    // Copying each wide row took longer than judging it.
    return Object.assign(client, standing, { reasons: reasonsFor(standing, today) });
};

/** A coach's clients, each judged on her own day, in two queries. */
export const loadRoster = async ({ db, now }, coachId) => {
    const profiles = await clientsOf(db, { coachId });
    const days = profiles.map(({ id, timeZone }) => ({ id, today: dayIn(timeZone, now()) }));
    const facts = await readRosterFacts(db, coachId, days);
    return inRosterOrder(profiles.map((profile, index) => judge(profile, days[index].today, facts[index])));
};
