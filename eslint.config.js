import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';

const folders = (names, message) => ({ regex: `^(\\.{1,2}/)+(src/)?(${names.join('|')})/`, message });
const oneWay = (...names) => folders(names, 'Imports run one way: see docs/architecture.md.');
const unshipped = folders(['dev', 'test', 'bench'], 'Shipped code works with dev/ and test/ deleted.');
const phoneOnly = {
    group: [
        '@dr.pogodin/react-native-fs',
        '@react-native-community/datetimepicker',
        '@sayem314/react-native-keep-awake',
        'react-native-image-picker',
        'react-native-keychain',
        'react-native-modal-datetime-picker',
        'react-native-permissions',
        'react-native-share',
        'react-native-video',
        '**/device/*',
    ],
    message: 'Phone-only libraries live in mobile/device/ and reach the app as services.',
};
const sheetScrollers = {
    group: ['react-native-actions-sheet'],
    importNames: ['FlatList', 'ScrollView'],
    message: 'These do not scroll on a phone. Use mobile/components/sheetBodies.js.',
};

const forbid = (files, ...patterns) => ({
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [unshipped, sheetScrollers, ...patterns] }] },
});

const appCode = ['mobile/{App,index}.js', 'mobile/{components,device,navigation,screens,src}/**'];
const reactCode = [...appCode, 'mobile/test/**', 'dev/{browser,phone,services}/**'];

// Hermes lacks crypto, structuredClone and most of Intl, which Node and Chromium would hide.
const hermesGlobals = Object.fromEntries(
    'AbortController FormData URL URLSearchParams cancelAnimationFrame cancelIdleCallback clearInterval clearTimeout console requestAnimationFrame requestIdleCallback setInterval setTimeout'
        .split(' ')
        .map(name => [name, 'readonly']),
);
const missingFromHermes = ['toSorted', 'groupBy', 'toLocaleString', 'withResolvers'].map(property => ({
    property,
    message: 'Hermes lacks this, or differs from Node.',
}));

export default [
    { ignores: ['**/build/', '.data/', 'test-results/', 'mobile/{android,ios}/'] },
    js.configs.recommended,
    {
        plugins: { 'import-sort': importSort },
        rules: {
            'import-sort/imports': 'error',
            curly: 'error',
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'object-shorthand': 'error',
            'prefer-const': 'error',
        },
    },
    { ignores: [...appCode, 'domain/src/**'], languageOptions: { globals: globals.node } },
    { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
    {
        files: ['{backend,domain}/test/**', 'test/**/*.test.js'],
        languageOptions: { globals: globals.vitest },
    },
    { files: ['dev/browser/**', 'test/**', 'bench/**'], languageOptions: { globals: globals.browser } },
    { files: appCode, languageOptions: { globals: hermesGlobals } },
    { files: ['mobile/index.js'], languageOptions: { globals: { process: 'readonly' } } },
    {
        files: [...appCode, 'domain/src/**'],
        rules: { 'no-restricted-properties': ['error', ...missingFromHermes] },
    },
    {
        files: reactCode,
        plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
        languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
        settings: { react: { version: 'detect' } },
        rules: {
            ...react.configs.recommended.rules,
            ...react.configs['jsx-runtime'].rules,
            'react/prop-types': 'off',
            // A leaked 0 or '' outside <Text> crashes a phone, and a browser says nothing.
            'react/jsx-no-leaked-render': 'error',
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
        },
    },
    {
        files: ['mobile/{components,navigation,screens}/**'],
        rules: {
            'react/jsx-no-literals': 'error',
            'react-native/no-inline-styles': 'error',
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use the theme.' },
            ],
        },
    },
    forbid(['domain/src/**'], oneWay('backend', 'mobile'), { group: ['node:*', 'react', 'react-native'] }),
    forbid(['backend/src/**'], oneWay('mobile', 'routes')),
    forbid(['backend/src/db/**'], oneWay('mobile', 'routes', 'services')),
    forbid(['mobile/index.js', 'mobile/device/**'], oneWay('backend', 'screens')),
    forbid(['mobile/App.js', 'mobile/{navigation,screens}/**'], phoneOnly, oneWay('backend', 'api')),
    forbid(['mobile/components/**'], phoneOnly, oneWay('backend', 'screens', 'navigation', 'api')),
    forbid(['mobile/src/**'], phoneOnly, oneWay('backend', 'screens', 'navigation', 'components')),
    forbid(
        ['mobile/src/{api,offline}/**'],
        phoneOnly,
        oneWay('backend', 'screens', 'navigation', 'components', 'queries', 'context', 'hooks'),
    ),
];
