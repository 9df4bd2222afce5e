import chat from './chat';
import coaching from './coaching';
import devices from './devices';
import goals from './goals';
import habits from './habits';
import library from './library';
import measurements from './measurements';
import nutrition from './nutrition';
import photos from './photos';
import reminders from './reminders';
import schedule from './schedule';
import settings from './settings';
import training from './training';

// Each feature lists its screens under `client`, `coach` or `both`.
const features = [
    chat,
    coaching,
    devices,
    goals,
    habits,
    library,
    measurements,
    nutrition,
    photos,
    reminders,
    schedule,
    settings,
    training,
];

const routesOf = role => Object.assign({}, ...features.flatMap(feature => [feature.both, feature[role]]));

export const clientRoutes = routesOf('client');
export const coachRoutes = routesOf('coach');
