import { SNAPSHOT_PARTS } from '@damson/domain/snapshot';
import { expect, test as base } from '@playwright/test';
import getPort from 'get-port';

import { PASSWORD } from '../../dev/logins.js';
import { LOOPBACK, throwawaySettings } from '../../dev/server/settings.js';
import { startStack } from '../../dev/server/stack.js';

/** Every journey starts at 09:00 UTC on this Monday, on the server and on each phone. */
export const TODAY = '2027-01-11';

const PHONE = {
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    locale: 'en-GB',
    reducedMotion: 'reduce',
    // Whatever is not listed is denied.
    permissions: ['notifications', 'camera', 'clipboard-write'],
};

// Chromium itself reports each request that fails, which journeys cause on purpose.
const isFromNetwork = text => /^(Failed to load resource|WebSocket connection)/.test(text);

/** A control by its role and its name: the whole name for a string, any part for a pattern. */
export const control = (scope, role, name) => scope.getByRole(role, { name, exact: true });

export const tap = (scope, name, role = 'button') => control(scope, role, name).last().click();

export const fill = (scope, label, text) => scope.getByLabel(label, { exact: true }).last().fill(text);

/** Text on the screen in front; those beneath it stay mounted. */
export const shown = (scope, text) =>
    scope.getByText(text).and(scope.locator(':visible:not([aria-hidden=true] :not([aria-hidden]))')).first();

export const openTab = (page, name) => tap(page, new RegExp(`^${name}`), 'tab');

/** Answers the system's own alert. */
export const answer = (page, name) => tap(page.getByRole('alertdialog'), name);

/** Answers the date or time picker. */
export const pick = async (page, value) => {
    await page.getByRole('alertdialog').locator('input').fill(value);
    await answer(page, 'Done');
};

/** Taps the `button` that opens the camera or the library, and hands over a file of those bytes. */
export const chooseFile = async (page, button, buffer, mimeType = 'image/jpeg') => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
    await chooser.setFiles({ name: 'chosen', mimeType, buffer });
};

/** Gives the way to ask how often the screen has been touched since then. */
export const countTaps = async page => {
    await page.evaluate(() => {
        window.taps = 0;
        addEventListener('pointerdown', () => (window.taps += 1), { capture: true });
    });
    return () => page.evaluate(() => window.taps);
};

export const signIn = async (page, { email }) => {
    await fill(page, 'Email', email);
    await fill(page, 'Password', PASSWORD);
    await tap(page, 'Sign in');
    await expect(page.getByRole('tablist')).toBeVisible();
};

/** Waits until each of these texts is somewhere on the phone's disk. */
export const textsSaved = (page, texts) =>
    expect
        .poll(async () => {
            const state = await page.context().storageState({ indexedDB: true });
            // What is stored is JSON already, so its quotes come out escaped.
            const disk = JSON.stringify(state).replaceAll('\\', '');
            return texts.filter(text => !disk.includes(text));
        })
        .toEqual([]);

const endOfQueryKey = list => JSON.stringify(list).slice(1);

/** The same for cached lists, each given as `[resource, scope]`. */
export const listsSaved = (page, lists) => textsSaved(page, lists.map(endOfQueryKey));

const SNAPSHOT_LISTS = SNAPSHOT_PARTS.map(part => [part, 'snapshot']);

/** Her snapshot shows a moment before it is all on disk, so wait for this before an early restart offline. */
export const snapshotSaved = page => listsSaved(page, SNAPSHOT_LISTS);

const APP_FILES = /\/(assets\/[^/]+)?(\?textScale=.*)?$/;

/** Airplane mode. The app's own files still load, as they do on a phone, so the page can be reloaded. */
export const goOffline = async page => {
    await page.context().route(APP_FILES, async route => {
        const response = await fetch(route.request().url());
        await route.fulfill({
            contentType: response.headers.get('content-type'),
            body: Buffer.from(await response.arrayBuffer()),
        });
    });
    await page.context().setOffline(true);
};

export const goOnline = page => page.context().setOffline(false);

export const test = base.extend({
    stack: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, use) => {
            const { settings, discard } = await throwawaySettings();
            const previewUrl = `http://${LOOPBACK}:${await getPort({ host: LOOPBACK })}`;
            const stack = await startStack({ settings, previewUrl, builtIn: process.env.PREVIEW_BUILD });
            await use(stack);
            await stack.close();
            await discard();
        },
        { scope: 'worker' },
    ],

    /** The real backend: `newCoach()`, `newClient({ coach })`, `mails`, `setClock(instant)` and `app`. */
    server: async ({ stack }, use) => {
        stack.setClock(`${TODAY}T09:00:00Z`);
        await use(stack);
    },

    /** `openPhone(person?, options?)` gives a page, signed in as her and set to the server's time. */
    openPhone: async ({ browser, server }, use) => {
        const contexts = [];
        const errors = [];

        await use(async (person, { textScale = 1, ...options } = {}) => {
            const context = await browser.newContext({ ...PHONE, ...options });
            contexts.push(context);
            await context.clock.install({ time: server.app.now() });
            const page = await context.newPage();
            page.on('pageerror', error => errors.push(error.stack));
            page.on('console', message => {
                if (message.type() === 'error' && !isFromNetwork(message.text())) {
                    errors.push(message.text());
                }
            });
            await page.goto(`${server.previewUrl}/?textScale=${textScale}`);
            if (person) {
                await signIn(page, person);
            }
            return page;
        });

        await Promise.all(contexts.map(context => context.close()));
        expect(errors, 'errors in the console').toEqual([]);
    },
});

export { expect };
