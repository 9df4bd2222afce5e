import { test } from '../support/journey.js';
import { LEGS } from '../tour/index.js';
import { walk } from '../tour/walk.js';
import { screenshotPath } from './paths.js';

const MAX_TAKES = 6;

// A sheet learns of a new window size in one frame, and moves in a later one.
const nextFrames = phone =>
    phone.evaluate(() => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))));

/** Takes it again until it is the same twice, since a sheet may still be sliding or a photo loading. */
const captureAtRest = async (phone, path) => {
    let previous;
    for (let take = 0; take < MAX_TAKES; take++) {
        await nextFrames(phone);
        const picture = await phone.screenshot({ path });
        if (previous?.equals(picture)) {
            return;
        }
        previous = picture;
    }
};

for (const leg of LEGS) {
    test(leg.name, async ({ server, openPhone }, { project }) => {
        const { textScale, looks } = project.metadata;

        await walk(leg, { server, openPhone, options: { textScale } }, async (phone, stop) => {
            for (const [look, { colorScheme, viewport }] of Object.entries(looks)) {
                await phone.emulateMedia({ colorScheme });
                await phone.setViewportSize(viewport);
                await captureAtRest(phone, screenshotPath(look, leg.name, stop.name));
            }
        });
    });
}
