import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/journey.js';
import { LEGS } from '../tour/index.js';
import { walk } from '../tour/walk.js';

const barriersOn = async page => {
    // Legacy mode spares a second page for each check, which only frames from other origins need.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    return (await axe.analyze()).violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
};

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
