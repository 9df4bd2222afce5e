import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';
// The rows of a phone that version 1.0.0 left in the middle of a workout, without signal. Never edit them.
import storageV1 from './support/storageV1.json';
import { openTab, pressEach, sees } from './support/user';

test('what version 1.0.0 stored opens without signal, and its unsent work reaches the server', async () => {
    let reconnect;
    const { api, restart } = await renderApp({
        prepare: async fake => {
            reconnect = fake.fail(/./, 0);
            await createAsyncStorage('damson').setMany(storageV1);
        },
    });

    await sees(/^71\.5 kg/);
    await openTab('Chat');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
    await openTab('Today');
    await pressEach('Resume');
    await sees('Squat');
    await pressEach('Log set 2', 'Finish', 'Save workout');

    reconnect();
    await restart();
    await waitFor(() =>
        expect(api.records).toMatchObject({
            measurements: [{ site: 'weight', value: 71.5 }],
            'workout-logs': [{ sets: [1, 2].map(setNo => ({ setNo, weightKg: 30, reps: 10 })) }],
        }),
    );
});
