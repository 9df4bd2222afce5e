import journeys from '../../playwright.config.js';

const SMALL = { width: 320, height: 568 };
const USUAL = { width: 390, height: 844 };

// A phone's theme and size can change at a stop, but not its text size, which takes a walk of its own.
// The walk goes on in the last look, where the larger screen needs less scrolling.
const project = (name, textScale, looks) => ({ name, metadata: { textScale, looks } });

export default {
    ...journeys,
    testDir: '.',
    testMatch: 'capture.js',
    outputDir: '../../test-results',
    globalSetup: '../support/buildOnce.js',
    globalTeardown: './readmePictures.js',
    timeout: 600_000,
    projects: [
        project('usual', 1, {
            'dark-320': { colorScheme: 'dark', viewport: SMALL },
            'light-390': { colorScheme: 'light', viewport: USUAL },
            'dark-390': { colorScheme: 'dark', viewport: USUAL },
        }),
        project('large-text', 2, {
            'light-320-large': { colorScheme: 'light', viewport: SMALL },
            'dark-390-large': { colorScheme: 'dark', viewport: USUAL },
        }),
    ],
};
