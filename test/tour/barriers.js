import axe from 'axe-core';

/** The serious and critical violations that axe-core finds, with all of its usual rules. */
export const barriersOn = async page => {
    // Loading it takes longer than a check, so a page keeps it.
    if (await page.evaluate(() => !window.axe)) {
        await page.addScriptTag({ content: axe.source });
    }
    const violations = await page.evaluate(
        async () => (await window.axe.run({ reporter: 'no-passes' })).violations,
    );
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
};
