import { expect, test } from '../support/journey.js';
import { barriersOn } from '../tour/barriers.js';
import { LEGS } from '../tour/index.js';
import { walk } from '../tour/walk.js';

// The first leg on each server also waits for the sample data.
test.slow();

for (const leg of LEGS) {
    test(`no screen of ${leg.name} has a serious barrier to access, or logs an error`, async ({
        server,
        openPhone,
    }) => {
        await walk(leg, { server, openPhone }, async (phone, stop) =>
            expect.soft(await barriersOn(phone), stop.name).toEqual([]),
        );
    });
}
