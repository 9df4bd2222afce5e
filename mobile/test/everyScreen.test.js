import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import localBilling from '../../dev/services/localBilling';
import { LEGS } from '../../test/tour';
import common from '../src/i18n/en/common.json';
import { settle } from './support/clock';
import { fakePush } from './support/fakePush';
import { FULL_DIARY } from './support/fullDiary';
import { HELEN, JOANNA, NEWCOMER } from './support/people';
import { renderApp } from './support/renderApp';
import { VISITS } from './support/visits';

const PHONES = {
    stranger: { signedIn: false },
    newcomer: { user: NEWCOMER },
    client: { user: HELEN },
    coach: { user: JOANNA },
};

const health = {
    listProviders: async () => [{ provider: 'Wristband', type: 'wearable' }],
    read: async () => [],
};

const openPhone = who =>
    renderApp({
        ...PHONES[who],
        preparesTabs: true,
        records: { ...FULL_DIARY },
        services: { billing: localBilling, health, push: fakePush() },
        prepare: api => {
            api.on('GET /me/threads', () => ({ items: FULL_DIARY.threads }));
            api.on('POST /me/email/code', () => null);
            api.on(`POST /clients/${HELEN.id}/imports`, () => ({ added: 0, updated: 0, rejected: [] }));
            for (const path of JSON.stringify(FULL_DIARY).match(/\/media\/[\w-]+/g)) {
                api.on(`GET ${path}/link`, () => ({ url: `https://api.damson.example${path}` }));
            }
        },
    });

/** The `navigation` of each screen that is mounted, from the outside in. */
const navigations = () =>
    screen.UNSAFE_root.findAll(({ props }) => props?.route && props.navigation).map(
        ({ props }) => props.navigation,
    );

const navigate = async (name, params) => {
    act(() => navigations()[0].navigate(name, params, { pop: true }));
    await settle();
};

/** Jest lays nothing out, and charts and photos are drawn only once they know their size. */
const layOut = async (root, done = new Set()) => {
    const views = root.findAll(node => node.type === 'View' && node.props.onLayout && !done.has(node));
    const event = { persist: () => {}, nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 480 } } };

    if (views.length > 0) {
        await act(async () => views.forEach(view => fireEvent(view, 'layout', event)));
        await layOut(root, new Set([...done, ...views]));
    }
};

const matchesOn = (routeName, pattern) => {
    const { queryAllByText, queryAllByLabelText, queryAllByDisplayValue } = within(
        screen.getByTestId(routeName),
    );
    return [queryAllByText, queryAllByLabelText, queryAllByDisplayValue].flatMap(query => query(pattern));
};

/** Text outside <Text> crashes a phone, though neither Jest nor a browser minds it. */
const strayTextIn = ({ type, children }) =>
    (children ?? []).flatMap(child => {
        if (typeof child !== 'string') {
            return strayTextIn(child);
        }
        return type === 'Text' ? [] : [child];
    });

const namesOf = visits => new Set(visits.map(({ name }) => name));

const visit = async ({ name, way, shows }) => {
    for (const step of way) {
        await navigate(...step);
    }
    await waitFor(() => expect(screen.queryAllByLabelText(common.loading).length).toBe(0));
    await layOut(await screen.findByTestId(name));

    await waitFor(() => expect(matchesOn(name, shows)).not.toHaveLength(0));
    expect(screen.queryByText(common.loadFailed.title)).not.toBeOnTheScreen();
    expect(strayTextIn(screen.toJSON())).toEqual([]);
};

// One phone makes all of its visits, since starting the app costs more than any of them.
test.each(Object.keys(PHONES))(
    'every route and tab of a %s has a visit, and renders',
    async who => {
        await openPhone(who);
        const [home, ...others] = new Set(
            navigations().flatMap(navigation => navigation.getState().routeNames),
        );
        expect(namesOf(VISITS[who]).add(home)).toEqual(new Set([home, ...others]));

        for (const place of VISITS[who]) {
            await visit(place).catch(cause => {
                throw new Error(`${place.name} did not render with ${place.shows}`, { cause });
            });
            await navigate(home);
        }
    },
    300_000,
);

test('the tour stops at each of these screens too, and at no other', () => {
    const toured = LEGS.flatMap(leg => leg.stops).flatMap(stop => stop.route ?? []);

    expect(new Set(toured)).toEqual(namesOf(Object.values(VISITS).flat()));
});
