import { statusOn } from '@damson/domain/assignments';
import { dayIn } from '@damson/domain/dates';
import { inRosterOrder, lastActivityOf, reasonsFor, tallyWeek } from '@damson/domain/roster';
import { eq } from 'drizzle-orm';
import { readRosterFacts } from '../db/rosterFacts.js';
import { prepared } from '../db/prepared.js';
import { users } from '../db/schema/accounts.js';

const clientsOf = prepared((db, { coachId }) => db.select().from(users).where(eq(users.coachId, coachId)));

const judge = (client, today, { lastDays, lastWroteAt, unseenPain, assignment, workouts }) => {
    const { timeZone } = client;
    const standing = {
        joinedOn: dayIn(timeZone, Date.parse(client.joinedCoachAt ?? client.createdAt)),
        lastActivity: lastActivityOf({
            ...lastDays,
            message: lastWroteAt && dayIn(timeZone, Date.parse(lastWroteAt)),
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
