const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

// As under Metro, the app loads a module when it first uses it. Much of each library it never does.
const LAZILY = ['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }];

const babel = require('babel-jest').createTransformer({
    configFile: require.resolve('../../babel.config.js'),
    overrides: [{ exclude: path.dirname(__dirname), presets: [LAZILY] }],
});

/** babel-jest with one cache for both platforms. Jest keeps one for each, though Babel's output is the same. */
module.exports = {
    ...babel,
    process: (source, file, options) => {
        const key = babel.getCacheKey(source, file, { ...options, configString: '' });
        const kept = path.join(options.config.cacheDirectory, `babel-${key}.json`);

        if (!existsSync(kept)) {
            // Another worker must never find it half written.
            const draft = `${kept}.${process.pid}`;
            writeFileSync(draft, JSON.stringify(babel.process(source, file, options)));
            renameSync(draft, kept);
        }
        return JSON.parse(readFileSync(kept, 'utf8'));
    },
};
