import axe from 'axe-core';

// These look at much of the page, and all that they can find is minor or moderate.
const NEVER_SERIOUS = [
    'aria-allowed-role',
    'aria-deprecated-role',
    'heading-order',
    'landmark-one-main',
    'page-has-heading-one',
    'region',
];

const OPTIONS = {
    reporter: 'no-passes',
    rules: Object.fromEntries(NEVER_SERIOUS.map(rule => [rule, { enabled: false }])),
};

/** The serious and critical violations that axe-core finds. */
export const barriersOn = async page => {
    // Loading it takes longer than a check, so a page keeps it.
    if (await page.evaluate(() => !window.axe)) {
        await page.addScriptTag({ content: axe.source });
    }
    const violations = await page.evaluate(
        async options => (await window.axe.run(options)).violations,
        OPTIONS,
    );
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
};
