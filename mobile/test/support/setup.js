import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { socketServer } from './fakeSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => require('./fakeSocket'));

beforeEach(socketServer.reset);

configure({ asyncUtilTimeout: 20_000 });

// The whole app runs on real timers here, so its queries and navigators update between a test's steps.
const NOISE = /not wrapped in act|InteractionManager has been deprecated/;

for (const level of ['error', 'warn']) {
    const print = console[level];
    console[level] = (message, ...details) => NOISE.test(message) || print(message, ...details);
}

// A phone ends an app's timers with the app. Here a banner's would fire in the next test file, and a signed
// link's would keep Jest running.
const timers = [];
const startTimer = setTimeout;

globalThis.setTimeout = (...args) => {
    timers.push(startTimer(...args));
    return timers.at(-1);
};

afterAll(() => timers.forEach(clearTimeout));
