import { translateProblemsWith } from '@damson/domain/problems';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import accounts from './en/accounts.json';
import badges from './en/badges.json';
import chat from './en/chat.json';
import coaching from './en/coaching.json';
import common from './en/common.json';
import devices from './en/devices.json';
import goals from './en/goals.json';
import habits from './en/habits.json';
import library from './en/library.json';
import measurements from './en/measurements.json';
import media from './en/media.json';
import nutrition from './en/nutrition.json';
import photos from './en/photos.json';
import reminders from './en/reminders.json';
import schedule from './en/schedule.json';
import settings from './en/settings.json';
import training from './en/training.json';

const translation = {
    accounts,
    badges,
    chat,
    coaching,
    common,
    devices,
    goals,
    habits,
    library,
    measurements,
    media,
    nutrition,
    photos,
    reminders,
    schedule,
    settings,
    training,
};

i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // Nothing here is HTML.
    interpolation: { escapeValue: false },
});

translateProblemsWith((key, defaultValue, values) =>
    i18next.t(`problems.${key}`, { ...values, defaultValue }),
);
