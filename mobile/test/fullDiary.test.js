import { badgeRecord } from '@damson/domain/schemas/badges';
import { dailyStatRecord, deviceLinkRecord } from '@damson/domain/schemas/devices';
import { exerciseRecord } from '@damson/domain/schemas/exercises';
import { goalRecord } from '@damson/domain/schemas/goals';
import { habitEntryRecord, habitRecord } from '@damson/domain/schemas/habits';
import { measurementRecord } from '@damson/domain/schemas/measurements';
import { messageRecord, threadRecord } from '@damson/domain/schemas/messages';
import { mealRecord, targetRecord } from '@damson/domain/schemas/nutrition';
import { photoRecord } from '@damson/domain/schemas/photos';
import { planRecord } from '@damson/domain/schemas/plans';
import { rosterEntry } from '@damson/domain/schemas/roster';
import { assignmentRecord, scheduledWorkoutRecord } from '@damson/domain/schemas/schedule';
import { personalBestRecord, workoutLogRecord } from '@damson/domain/schemas/workoutLogs';

import { FULL_DIARY } from './support/fullDiary';

const SCHEMAS = {
    assignments: assignmentRecord,
    badges: badgeRecord,
    clients: rosterEntry,
    'daily-stats': dailyStatRecord,
    'device-links': deviceLinkRecord,
    exercises: exerciseRecord,
    goals: goalRecord,
    'habit-entries': habitEntryRecord,
    habits: habitRecord,
    meals: mealRecord,
    measurements: measurementRecord,
    messages: messageRecord,
    'nutrition-targets': targetRecord,
    'personal-bests': personalBestRecord,
    photos: photoRecord,
    plans: planRecord,
    'scheduled-workouts': scheduledWorkoutRecord,
    threads: threadRecord,
    'workout-logs': workoutLogRecord,
};

test.each(Object.keys(FULL_DIARY))(
    'the %s that screens are tested with are as the server sends them',
    resource => {
        expect(SCHEMAS[resource].array().safeParse(FULL_DIARY[resource]).error?.issues).toBeUndefined();
    },
);
