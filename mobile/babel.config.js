module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['transform-inline-environment-variables', { include: ['DAMSON_API_URL'] }],
        // zod needs this, and the worklets plugin has to come last.
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin',
    ],
};
