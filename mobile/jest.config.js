const preset = require('@react-native/jest-preset');

const UNTRANSPILED = [
    '@react-native',
    'react-native',
    '@react-navigation',
    '@sayem314',
    '@dr.pogodin',
    'd3-',
    'uuid',
];

// Looking up a global is slow inside Jest's sandbox, and React does it for every element.
const BUSY_GLOBALS = ['Array', 'Math', 'Object', 'Reflect', 'Symbol'];

// The other files run the same code of ours on both platforms.
const ALSO_ON_ANDROID = ['deviceFiles', 'everyScreen', 'localPush', 'phone', 'training'];

const on = (platform, names) => ({
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: names.map(name => `<rootDir>/test/${name}.test.js`),
    transform: { '\\.(js|mjs|ts|tsx)$': '<rootDir>/test/support/transformOnce.js' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
    sandboxInjectedGlobals: BUSY_GLOBALS,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
});

module.exports = {
    testTimeout: 120_000,
    maxWorkers: '100%',
    projects: [on('ios', ['*']), on('android', ALSO_ON_ANDROID)],
};
