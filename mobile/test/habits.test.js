import { entryIdOf } from '@damson/domain/habits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import { HELEN } from './support/people';
import { renderApp, settle } from './support/renderApp';
import { press } from './support/user';

const days = [1, 2, 3, 4, 5, 6, 7];
const WALK = {
    id: '00000000-0000-4000-8000-0000000000a1',
    clientId: HELEN.id,
    title: 'A walk',
    kind: 'check',
    days,
    active: true,
    startDate: '2026-10-01',
    schedules: [{ from: '2026-10-01', days, target: 1 }],
    createdAt: HELEN.createdAt,
};

test('a tick shows while the server is slow and failing, and quick taps end in the right state', async () => {
    const { api } = await renderApp({ records: { habits: [WALK] } });
    const tick = await screen.findByRole('checkbox', { name: 'A walk' });
    const entries = [];
    const date = moment().format('YYYY-MM-DD');
    api.on(`PUT /clients/${HELEN.id}/habits/${WALK.id}/entries/${date}`, ({ body }) => {
        entries.push(body.value);
        return { ...body, id: entryIdOf(WALK.id, date) };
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
    await settle();
    await press('Retire this habit');

    expect(await screen.findByText('This habit is retired. Its history is kept.')).toBeOnTheScreen();
    await waitFor(() =>
        expect(api.records.habits).toMatchObject([{ active: false, days: days.slice(0, 6) }]),
    );
});
