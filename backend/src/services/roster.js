import { statusOn } from '@damson/domain/assignments';
import { dayIn } from '@damson/domain/dates';
import { inRosterOrder, lastActivityOf, reasonsFor, tallyWeek } from '@damson/domain/roster';
import { eq } from 'drizzle-orm';
import { readRosterFacts } from '../db/rosterFacts.js';
import { users } from '../db/schema/accounts.js';

const judge = (client, { lastDays, lastWroteAt, unseenPain, assignment, workouts }) => {
    const { timeZone, today } = client;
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
    return { ...client, ...standing, reasons: reasonsFor(standing, today) };
};

/** A coach's clients, each judged on her own day, in two queries. */
export const loadRoster = async ({ db, now }, coachId) => {
    const profiles = await db.select().from(users).where(eq(users.coachId, coachId));
    const clients = profiles.map(profile => ({ ...profile, today: dayIn(profile.timeZone, now()) }));
    const facts = await readRosterFacts(db, coachId, clients);
    return inRosterOrder(clients.map((client, index) => judge(client, facts[index])));
};
