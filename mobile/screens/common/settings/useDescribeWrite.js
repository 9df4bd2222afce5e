import { useTranslation } from 'react-i18next';

import { useMe } from '../../../src/context/MeContext';
import { formatDate } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { useRecordOf } from '../../../src/queries/unsent';

const tab = (screen, params) => ['Tabs', { screen, params }, { pop: true }];

const progress = segment => () => tab('Progress', { segment });

// By resource: its icon, and the arguments of `navigate` for the place where it is edited.
const KINDS = {
    'device-links': { icon: 'watch-outline', place: () => ['Devices'] },
    goals: { icon: 'flag-outline', place: progress('goals') },
    'habit-entries': {
        icon: 'checkmark-circle-outline',
        place: ({ clientId, habitId }) => ['Habit', { clientId, habitId }],
    },
    habits: { icon: 'repeat-outline', place: ({ clientId, id }) => ['Habit', { clientId, habitId: id }] },
    meals: { icon: 'restaurant-outline', place: ({ id, date }) => ['MealEntry', { mealId: id, date }] },
    measurements: { icon: 'analytics-outline', place: progress('measurements') },
    messages: {
        icon: 'chatbubble-ellipses-outline',
        place: ({ clientId }, me) => (me.id === clientId ? tab('Chat') : ['Thread', { clientId }]),
    },
    'nutrition-targets': {
        icon: 'pie-chart-outline',
        place: ({ clientId }) => ['NutritionTarget', { clientId }],
    },
    photos: { icon: 'camera-outline', place: progress('photos') },
    profile: { icon: 'person-outline', place: () => ['Profile'] },
    'scheduled-workouts': { icon: 'calendar-outline', place: () => tab('Plan') },
    'workout-logs': {
        icon: 'barbell-outline',
        place: ({ clientId, id }) => ['WorkoutLog', { clientId, logId: id }],
    },
    other: { icon: 'cloud-upload-outline' },
};

/** A write in plain words: `{ icon, title, detail, place }`, with no `place` when editing could not help. */
const useDescribeWrite = write => {
    const { t } = useTranslation();
    const me = useMe();
    const recordOf = useRecordOf();

    const nameOf = ({ clientId, habitId, site, view, title, name, body }) => {
        if (habitId) {
            return recordOf({ clientId, resource: 'habits', recordId: habitId }).title;
        }
        return (
            (site && t(`measurements.site.${site}`)) ||
            (view && t(`photos.view.${view}`)) ||
            title ||
            name ||
            body
        );
    };

    const { clientId, recordId: id, resource, action, refusal } = write;
    const kind = KINDS[resource] ? resource : 'other';
    const kindName = t(`settings.unsent.kind.${kind}`);
    const record = { ...recordOf(write), clientId, id };
    const isFixable = action !== 'delete' && ![403, 404].includes(refusal?.status);

    return {
        icon: KINDS[kind].icon,
        title: action === 'delete' ? t('settings.unsent.deleted', { kind: kindName }) : kindName,
        detail: joinDetails(nameOf(record), record.date && formatDate(record.date)),
        place: isFixable ? KINDS[kind].place?.(record, me) : undefined,
    };
};

export default useDescribeWrite;
