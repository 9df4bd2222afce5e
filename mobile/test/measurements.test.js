import { fireEvent, screen } from '@testing-library/react-native';

import { comeBackAfter, day, settle } from './support/clock';
import { HELEN, JOANNA } from './support/people';
import { renderApp } from './support/renderApp';
import { onRoster } from './support/roster';
import { openTab, press, pressEach, type } from './support/user';

const daysAgo = count => day(-count);

const reading = (site, days, value, provider = null) => ({
    id: `${site}-${days}`,
    clientId: HELEN.id,
    site,
    value,
    provider,
    date: daysAgo(days),
    recordedAt: `${daysAgo(days)}T07:00:00.000Z`,
    source: provider ? 'import' : 'app',
});

const best = days => ({
    id: `best-${days}`,
    clientId: HELEN.id,
    kind: 'personal_best',
    earnedAt: `${daysAgo(days)}T12:00:00.000Z`,
    detail: {
        logId: `log-${days}`,
        exerciseName: 'Goblet squat',
        bests: [{ metric: 'max_weight', value: 50 - days, previousValue: 49 - days }],
    },
});

const records = () => ({
    clients: [onRoster(HELEN)],
    measurements: [reading('weight', 20, 77), reading('weight', 2, 75, 'Scale'), reading('waist', 2, 83)],
    goals: [
        {
            id: 'goal',
            clientId: HELEN.id,
            metric: 'weight',
            startValue: 80,
            targetValue: 70,
            startDate: daysAgo(30),
            status: 'active',
        },
    ],
    badges: [30, 31, 32, 33].map(best),
});

test('the chart is drawn with its goal, and summed up for a screen reader', async () => {
    await renderApp({ records: records() });
    await openTab('Progress');

    const chart = await screen.findByRole('img', {
        name: /^Weight chart\. 2 readings, from 77 kg .* to 75 kg .* Goal 70 kg$/,
    });
    const layOut = view =>
        fireEvent(view, 'layout', { nativeEvent: { layout: { width: 324, height: 180 } } });
    layOut(chart);
    chart.findAll(node => node.type === 'View' && node.props.onLayout).forEach(layOut);

    const paths = chart.findAll(node => node.type === 'RNSVGPath').map(path => path.props.d);
    expect(paths).toHaveLength(6);
    expect(paths.join()).not.toMatch(/NaN/);
    expect(screen.getByText('Goal 70 kg')).toBeOnTheScreen();
});

test('a site’s screen gives the waist’s ratio to height, and a mistyped edit is refused beside its field', async () => {
    await renderApp({ records: records() });
    await openTab('Progress');
    await press(/^Waist/);
    expect(await screen.findByText('Waist to height 0.50')).toBeOnTheScreen();

    await press(/83 cm/);
    await type('Waist', '12abc');
    await press('Save');
    expect(await screen.findByText('Enter a number above 0, up to 500 cm.')).toBeOnTheScreen();
});

test('a weight shows at once while the server fails, and a double tap adds it once', async () => {
    const { api } = await renderApp({ records: records(), prepare: fake => fake.fail(/^PUT/, 500) });
    await press('Add weight');
    await type('Weight', '74,6');
    const save = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(save);
    fireEvent.press(save);
    expect(await screen.findByText('74.6 kg, today')).toBeOnTheScreen();
    await settle();

    expect(new Set(api.sent(/^PUT/).map(({ url }) => url)).size).toBe(1);
});

test('a slow start shows a skeleton, and a failed one offers Retry', async () => {
    let mend;
    const { api } = await renderApp({
        records: records(),
        prepare: fake => {
            fake.delay(1500);
            mend = fake.fail(/snapshot/, 500);
        },
    });
    await openTab('Progress');
    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    api.delay(0);
    await screen.findByText('This didn’t load');
    mend();
    await press('Retry');
    expect(await screen.findByText('83 cm')).toBeOnTheScreen();
});

test('a new goal starts from her latest reading, and refuses a target that she has already met', async () => {
    await renderApp({ records: records() });
    await openTab('Progress');
    await press('Goals', 'radio');
    expect(await screen.findByRole('progressbar', { name: 'Weight', value: { now: 50 } })).toBeOnTheScreen();

    await press('Set a goal');
    await press('Waist', 'radio');
    expect(screen.getByLabelText('Start')).toHaveDisplayValue('83');
    await type('Start', '90');
    await type('Target', '85');
    await press('Save');
    expect(await screen.findByText(/^The latest reading, 83 cm, is already there/)).toBeOnTheScreen();
});

test('a goal reached while she was away is celebrated when she opens the app, and not again', async () => {
    const { restart } = await renderApp({
        records: { ...records(), measurements: [reading('weight', 1, 69.8)] },
    });
    expect(await screen.findByText('Weight: from 80 kg to 70 kg')).toBeOnTheScreen();

    await restart();
    expect(await screen.findByText('Last 69.8 kg, yesterday')).toBeOnTheScreen();
    expect(screen.queryByText('Goal reached')).toBeNull();
});

test('Badges shows her latest bests and what is locked, with the older bests a tap away', async () => {
    await renderApp({ records: records() });
    await openTab('Progress');
    await press('Badges', 'radio');
    expect(await screen.findAllByText('Goblet squat')).toHaveLength(3);
    expect(screen.getByText('Keep a habit for 30 days in a row.')).toBeOnTheScreen();

    await press('See all personal bests');
    expect(await screen.findByText(/^Heaviest 17 kg, up from 16 kg/)).toBeOnTheScreen();
});

test('her coach sees the same measurements without adding any, and can set a goal', async () => {
    await renderApp({ user: JOANNA, records: records() });
    await press(/Helen/);
    await press(/^Measurements/);
    expect(await screen.findByText('83 cm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add / })).toBeNull();

    await press('Back');
    await press(/^Goals/);
    expect(await screen.findByText('5 kg to go')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set a goal' })).toBeOnTheScreen();
});

test('a client who leaves while her bests are open does not crash her coach’s app', async () => {
    const { api } = await renderApp({ user: JOANNA, records: { ...records(), badges: [best(1)] } });
    await pressEach(/Helen/, /^1 new best/);
    await screen.findByText(/^Heaviest 49 kg/);

    api.records.clients = [];
    await comeBackAfter(60);
    expect(screen.getByText(/^Heaviest 49 kg/)).toBeOnTheScreen();
    expect(screen.queryByText(HELEN.displayName)).toBeNull();
});

test('Progress fetches nothing until she opens it, and then shows at once what she added meanwhile', async () => {
    const { api } = await renderApp({ preparesTabs: true, records: records() });
    const historyFetches = () => api.requests.filter(({ params }) => params?.site === 'weight');
    await press('Add weight');
    await type('Weight', '74.5');
    await press('Save');
    await screen.findByText('Weight saved');
    expect(historyFetches()).toEqual([]);

    fireEvent.press(screen.getByLabelText('Progress'));
    expect(screen.getByLabelText(/^Weight chart.* 74\.5 kg/)).toBeOnTheScreen();
    await settle();
    expect(historyFetches()).toHaveLength(1);
});

test('a segment that was prepared before she changed her units opens in the new ones', async () => {
    await renderApp({ preparesTabs: true, records: records() });
    await openTab('Progress');
    await screen.findByText('5 kg to go', { includeHiddenElements: true });
    await press('Settings');
    await press('Imperial (lb)', 'radio');
    await press('Back');

    await press('Goals', 'radio');
    expect(screen.getByText('11 lb to go')).toBeOnTheScreen();
});

test('Fix on a refused goal opens Goals, whichever segment she left open', async () => {
    await renderApp({ records: records(), prepare: fake => fake.fail(/^PATCH .*goals/, 400) });
    await openTab('Progress');
    await press('Goals', 'radio');
    await press('Options for Weight');
    await press(/^Abandon goal/);
    await screen.findByText(/was not sent/);
    await press('Badges', 'radio');

    await press(/was not sent/);
    await press(/^Fix/);
    expect(await screen.findByRole('radio', { name: 'Goals' })).toBeChecked();
});
