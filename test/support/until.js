import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves once `isMet()` holds. Unlike Vitest's own, it also works in a benchmark. */
export const until = async (isMet, { seconds = 30, everyMs = 4 } = {}) => {
    const deadline = Date.now() + seconds * 1000;
    while (!(await isMet())) {
        if (Date.now() > deadline) {
            throw new Error(`Not met within ${seconds} s: ${isMet}`);
        }
        await sleep(everyMs);
    }
};
