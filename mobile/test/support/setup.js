import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

import { idleTime, resetClock } from './clock';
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

// A phone has these, and its Jest preset does not.
globalThis.requestIdleCallback = callback => idleTime.comes && setTimeout(callback);
globalThis.cancelIdleCallback = timer => clearTimeout(timer);

configure({ asyncUtilTimeout: 20_000 });

// React records a stack for each element that it makes, and Jest would have each be 100 frames deep.
Error.stackTraceLimit = 12;

// Also set here, for what a test file works out as it loads.
resetClock();
beforeEach(resetClock);
beforeEach(socketServer.reset);

// The whole app runs here, so its stores also change between a test's steps.
const NOISE = /not wrapped in act|InteractionManager has been deprecated/;
const complaints = [];

for (const level of ['error', 'warn']) {
    console[level] = (...parts) => NOISE.test(parts[0]) || complaints.push(format(...parts));
}

afterEach(() => expect(complaints.splice(0)).toEqual([]));
