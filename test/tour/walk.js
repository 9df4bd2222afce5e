import { drawFigure } from '../../dev/samples/drawFigure.js';
import { mailedCode } from '../../dev/server/letters.js';
import { control, expect, goOffline } from '../support/journey.js';
import { CAST, NOW } from './cast.js';

const OVERLAYS = '[aria-modal=true], dialog[open]';

/** The topmost sheet or alert, or else the page. */
const front = phone => phone.locator(`${OVERLAYS}, body:not(:has(${OVERLAYS}))`).last();

const STEPS = {
    tap: (phone, { role = 'button', name }) => control(front(phone), role, name).first().click(),
    type: (phone, { label, text }) =>
        front(phone).getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    // The page's own query holds the size of its text.
    openLink: (phone, { path }, server) =>
        phone.goto(`${server.previewUrl}${path}&${new URL(phone.url()).searchParams}`),
    loseSignal: goOffline,

    answer: (phone, { method, reply }) =>
        phone.route(/\/clients\b/, route =>
            route.request().method() === method ? reply && route.fulfill(reply) : route.fallback(),
        ),

    typeMailedCode: (phone, step, { mails }) =>
        STEPS.type(phone, { label: 'Six-digit code', text: mailedCode(mails, mails[0].to, /^Sign in/) }),

    takePhoto: async (phone, step) => {
        const buffer = await drawFigure({ view: 'front', fullness: 0.5 });
        const [chooser] = await Promise.all([phone.waitForEvent('filechooser'), STEPS.tap(phone, step)]);
        await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    },
};

const arrive = async (phone, { route, title, isLoading }) => {
    const landmark = route
        ? phone.getByTestId(route).last()
        : control(phone.getByRole('dialog'), 'heading', title).first();
    await expect(landmark).toBeVisible();
    await expect(phone.getByRole('dialog')).toHaveCount(route ? 0 : 1);
    await expect(control(phone, 'progressbar', 'Loading')).toHaveCount(isLoading ? 1 : 0);
};

/** Walks a leg on a new phone with those `options`, and calls `visit(phone, stop)` at each stop. */
export const walk = async ({ as, stops }, { server, openPhone, options }, visit) => {
    server.setClock(NOW);
    const phone = await openPhone(await CAST[as](server), options);

    for (const stop of stops) {
        for (const step of stop.steps) {
            await (step.kind ? STEPS[step.kind](phone, step, server) : STEPS.tap(phone, { name: step }));
        }
        await arrive(phone, stop);
        await visit(phone, stop);
    }
};
