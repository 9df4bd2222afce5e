import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { devDependencies } from '../package.json';
import { planWithWorkoutsOn, WALK } from './support/agenda';
import { settle } from './support/clock';
import { renderApp } from './support/renderApp';
import { pressEach } from './support/user';

// The release entry hands in no PushService, HealthSource or BillingService. These are the places where
// their controls would be, each with the way there.
const PLACES = {
    Today: [],
    Settings: ['Settings'],
    'a workout’s menu': ['Options for Legs, Today'],
    'a habit': ['All habits', /^A walk/],
    'the habit editor': ['All habits', /^A walk/, 'Edit'],
};
const NOT_HANDED_IN = /remind|notification|\bconnect|device|membership|18:00|07:30/i;
const FAILURE = /Something went wrong|Your phone could not/;

const goTo = async place => {
    const app = await renderApp({ records: { ...planWithWorkoutsOn(0), habits: [WALK] } });
    await screen.findByText('A walk');
    await pressEach(...PLACES[place]);
    return app;
};

const buttons = () => screen.getAllByRole('button', { disabled: false, selected: false });
const wordsOn = node => (typeof node === 'string' ? node : node.children.map(wordsOn).join(''));
const wordsInSight = () => screen.queryAllByText(/./).map(wordsOn);

test.each(Object.keys(PLACES))('%s offers nothing that the release has no service for', async place => {
    await goTo(place);

    expect(screen.queryAllByText(NOT_HANDED_IN).map(wordsOn)).toEqual([]);
    expect(screen.queryAllByLabelText(NOT_HANDED_IN)).toHaveLength(0);
});

test.each(['Today', 'Settings'])('in the release, every button of %s does something', async place => {
    await goTo(place);
    for (const index of buttons().keys()) {
        screen.unmount();
        const { api } = await goTo(place);
        const button = buttons()[index];
        const name = button.props.accessibilityLabel ?? wordsOn(button);
        const state = () => ({ name, words: wordsInSight(), requests: api.requests.length });
        const before = state();

        fireEvent.press(button);

        await waitFor(() => expect(state()).not.toEqual(before));
        await settle();
        expect([name, ...screen.queryAllByText(FAILURE).map(wordsOn)]).toEqual([name]);
    }
});

/** Which of the development libraries React Native's own tool would link, each with its kinds of build. */
const devLibrariesLinked = DAMSON_DEV_ENTRY => {
    const options = { cwd: path.join(__dirname, '..'), env: { ...process.env, DAMSON_DEV_ENTRY } };
    const { dependencies } = JSON.parse(
        execFileSync(process.execPath, ['../node_modules/react-native/cli.js', 'config'], options),
    );
    const linkedOn = platform =>
        Object.keys(devDependencies).flatMap(name => {
            const link = dependencies[name]?.platforms[platform];
            return link ? [`${name}: ${link.configurations ?? link.buildTypes}`.toLowerCase()] : [];
        });
    return { ios: linkedOn('ios'), android: linkedOn('android') };
};

test('the dev entry’s notification library is linked into its debug build, and into no release', () => {
    const debugOnly = ['react-native-notify-kit: debug'];

    expect(devLibrariesLinked('yes')).toEqual({ ios: debugOnly, android: debugOnly });
    expect(devLibrariesLinked('')).toEqual({ ios: debugOnly, android: [] });
});
