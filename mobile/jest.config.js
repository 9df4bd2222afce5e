const preset = require('@react-native/jest-preset');

// The app runs on the real clock here, so the tests live in a zone where midnight is hours away.
const hoursPastNoon = new Date().getUTCHours() - 12;
process.env.TZ = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

const UNTRANSPILED = [
    '@react-native',
    'react-native',
    '@react-navigation',
    '@sayem314',
    '@dr.pogodin',
    'd3-',
    'uuid',
];

const on = platform => ({
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/test/**/*.test.js'],
    transform: {
        '\\.(js|mjs|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
});

module.exports = { testTimeout: 120_000, maxWorkers: '100%', projects: [on('ios'), on('android')] };
