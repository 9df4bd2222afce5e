import { fileURLToPath } from 'node:url';

export const fromRoot = path => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const screenshotPath = (look, leg, stop) => fromRoot(`screenshots/${look}/${leg}.${stop}.png`);
