import { entryIdOf } from '@damson/domain/habits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WALK } from './support/agenda';
import { TODAY } from './support/clock';
import { HELEN } from './support/people';
import { renderApp } from './support/renderApp';
import { press, pressEach } from './support/user';

test('a tick shows while the server is slow and failing, and quick taps end in the right state', async () => {
    const { api } = await renderApp({ records: { habits: [WALK] } });
    const tick = await screen.findByRole('checkbox', { name: 'A walk' });
    const entries = [];
    api.on(`PUT /clients/${HELEN.id}/habits/${WALK.id}/entries/${TODAY}`, ({ body }) => {
        entries.push(body.value);
        return { ...body, id: entryIdOf(WALK.id, TODAY) };
    });
    api.delay(200);
    api.fail(/entries/, 500, { times: 1 });

    [1, 2, 3].forEach(() => fireEvent.press(tick));

    expect(screen.getByRole('checkbox', { name: 'A walk' })).toBeChecked();
    expect(entries).toEqual([]);
    await waitFor(() => expect(entries.at(-1)).toBe(1));
});

test('a habit can be edited, and retired with its history kept', async () => {
    const { api } = await renderApp({ records: { habits: [WALK] } });
    await press('All habits');
    await press(/^A walk/);
    await press('Edit');
    await press('Sunday', 'checkbox');
    await press('Save habit');
    await press('Retire this habit');

    expect(await screen.findByText('This habit is retired. Its history is kept.')).toBeOnTheScreen();
    await waitFor(() =>
        expect(api.records.habits).toMatchObject([{ active: false, days: WALK.days.slice(0, 6) }]),
    );
});

test('an idea keeps the days that she chose, and drops the reminder of the idea before it', async () => {
    const { api } = await renderApp();
    await press(/^Start a small habit/);
    await press('Sunday', 'checkbox');
    await pressEach('Wind down by 22:00', 'Water', 'Save habit');

    await waitFor(() =>
        expect(api.records.habits).toMatchObject([
            { title: 'Water', targetCount: 8, days: [1, 2, 3, 4, 5, 6], reminderTime: null },
        ]),
    );
});
