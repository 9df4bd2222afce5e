import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
    process.env.CHROMIUM_PATH || NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
}

// Each new phone would spend a second of processor time on an unseen address bar and a spare process.
const UNUSED = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'];

// Chromium heeds only the last list that it is given, so ours repeats these from Playwright's. They keep it
// from calling Google, and from getting in a test's way.
const AS_IN_PLAYWRIGHT = [
    'AimEnabled',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsFirstBalancedModeAutoEnable',
    'HttpsUpgrades',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
];

export const launchOptions = {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${[...UNUSED, ...AS_IN_PLAYWRIGHT]}`],
};
