module.exports = {
    dependencies: {
        // Only the dev entry calls this. All of Android's build types share one generated list of packages, so
        // a release compiles only when the library is left out altogether.
        'react-native-notify-kit': {
            platforms: {
                ios: { configurations: ['Debug'] },
                android: process.env.DAMSON_DEV_ENTRY ? { buildTypes: ['debug'] } : null,
            },
        },
    },
};
