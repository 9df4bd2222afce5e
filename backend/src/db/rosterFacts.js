import { lookBackFrom } from '@damson/domain/roster';
import { sql } from 'drizzle-orm';

const lastDayIn = (table, condition = sql`true`) =>
    sql`(select date from ${sql.identifier(table)}
         where client_id = client.id and ${condition} order by date desc limit 1)`;

/**
 * What the roster is judged from, for each `{ id, today }` in turn, in one query. Every part reads the
 * newest end of an index, so the length of a client's history does not matter.
 */
export const readRosterFacts = async (db, coachId, clients) => {
    const column = valueOf => sql.param(clients.map(valueOf));
    const { rows } = await db.execute(sql`
        select
            json_build_object(
                'workout', last_log.date,
                'best', (select last_log.date from personal_bests
                         where log_id = last_log.id and previous_value is not null limit 1),
                'photo', ${lastDayIn('photos', sql`not only_me`)},
                'measurement', ${lastDayIn('measurements')},
                'meal', ${lastDayIn('meals')},
                'habit', ${lastDayIn('habit_entries', sql`value > 0`)}
            ) as "lastDays",
            (select to_json(sent_at) from messages
             where thread_id = client.id and coach_id = ${coachId} and sender_id <> ${coachId}
             order by sent_at desc limit 1) as "lastWroteAt",
            (select json_build_object('logId', id, 'date', date, 'title', title, 'note', note)
             from workout_logs where client_id = client.id and pain and pain_seen_at is null
             order by started_at desc limit 1) as "unseenPain",
            to_json(live) as assignment,
            (select coalesce(json_agg(json_build_object('date', date, 'state', state)), '[]')
             from scheduled_workouts
             where client_id = client.id and date between client.since and client.today) as workouts
        from unnest(
            ${column(({ id }) => id)}::uuid[],
            ${column(({ today }) => lookBackFrom(today))}::date[],
            ${column(({ today }) => today)}::date[]
        ) with ordinality as client (id, since, today, position)
        left join lateral (
            select id, date from workout_logs where client_id = client.id order by date desc limit 1
        ) as last_log on true
        left join (
            select client_id as "clientId", title, status, end_date as "endDate", paused_on as "pausedOn"
            from assignments where status <> 'done'
        ) as live on live."clientId" = client.id
        order by client.position`);
    return rows;
};
