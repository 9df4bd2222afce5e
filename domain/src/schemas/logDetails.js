import { z } from 'zod';

import { dayIn, instantAt, timeIn } from '../dates.js';
import { problem } from '../problems.js';
import { addSeconds, minutesOf } from '../workoutLogs.js';
import { day, timeOfDay, title } from './fields.js';
import { typedNumberIn } from './numbers.js';
import { feedbackFields } from './workoutLogs.js';

const MINUTES = { min: 1, max: 1440, whole: true };

/** Without a time, today's activity has just ended, and an earlier day's is put at noon. */
const startOf = ({ date, time, minutes }, { log, timeZone, now }) => {
    if (log && date === log.date && time === timeIn(timeZone, log.startedAt)) {
        return log.startedAt;
    }
    if (time || date !== dayIn(timeZone, now)) {
        return instantAt(timeZone, date, time ?? '12:00');
    }
    return [addSeconds(now, -60 * minutes), instantAt(timeZone, date, '00:00')].sort()[1];
};

/** The form of a log's details, to its fields. Times that she leaves alone in a `log` stay exact. */
export const typedLogDetails = ({ log, timeZone, clock }) =>
    z
        .object({
            title,
            date: day,
            time: timeOfDay.nullable(),
            minutes: typedNumberIn(MINUTES),
            ...feedbackFields,
        })
        .transform(({ time, minutes, ...fields }, context) => {
            const now = clock();
            const startedAt = startOf({ date: fields.date, time, minutes }, { log, timeZone, now });
            const isSameLength = log && minutes === minutesOf(log);
            const seconds = isSameLength
                ? (Date.parse(log.endedAt) - Date.parse(log.startedAt)) / 1000
                : minutes * 60;
            const endedAt = addSeconds(startedAt, seconds);

            if (startedAt > now) {
                context.addIssue({
                    path: ['time'],
                    message: problem('timeAhead', 'Choose a time that has passed.')(),
                });
            } else if (dayIn(timeZone, endedAt) > dayIn(timeZone, now)) {
                context.addIssue({
                    path: ['minutes'],
                    message: problem('endsTomorrow', 'That would end tomorrow.')(),
                });
            }
            return { ...fields, note: fields.note || null, startedAt, endedAt };
        });
