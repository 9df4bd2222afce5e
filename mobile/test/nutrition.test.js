import { screen, waitFor } from '@testing-library/react-native';

import { TODAY } from './support/clock';
import { HELEN, JOANNA } from './support/people';
import { renderApp } from './support/renderApp';
import { onRoster } from './support/roster';
import { openTab, press, type } from './support/user';

const SOUP = {
    id: '00000000-0000-4000-8000-0000000000b1',
    clientId: HELEN.id,
    date: TODAY,
    time: '12:45',
    slot: 'lunch',
    name: 'Lentil soup',
    kcal: 320,
    proteinG: 18,
    carbsG: null,
    fatG: null,
    source: 'import',
    provider: 'Food diary',
};
const TARGET = { id: 'target', startDate: '2026-10-01', kcal: 1750, proteinG: 110, carbsG: 185, fatG: 63 };

test('a meal from the food list counts at once while the server is slow and failing', async () => {
    const { api } = await renderApp({ records: { 'nutrition-targets': [TARGET] } });
    await openTab('Nutrition');
    expect(await screen.findByText('No meals logged')).toBeOnTheScreen();
    api.delay(200);
    const recover = api.fail(/^PUT .*meals/, 500);

    await press('Add meal');
    await type('Search foods', 'bananas');
    await press(/^Banana/);
    await press('Increase Amount');
    await press('Add to meal');
    await press('Save meal');

    expect(await screen.findByLabelText('183 of 1,750 kcal')).toBeOnTheScreen();
    expect(api.records.meals).toBeUndefined();
    recover();
    await waitFor(() => expect(api.records.meals).toMatchObject([{ name: 'Banana', kcal: 183 }]));
});

test('an imported meal names its source, and is hers once she corrects it', async () => {
    const { api } = await renderApp({ records: { meals: [SOUP] } });
    await openTab('Nutrition');
    await press(/From Food diary/);
    await type('Calories', '1,200');
    await press('Save meal');
    await press(/^Seven days/);

    expect(await screen.findByLabelText('Monday: 1,200 kcal')).toBeOnTheScreen();
    await waitFor(() =>
        expect(api.records.meals).toMatchObject([{ kcal: 1200, carbsG: null, time: '12:45', source: 'app' }]),
    );
});

test('a refused meal opens from Unsent changes with its reason, and is sent once fixed', async () => {
    const { api } = await renderApp();
    api.fail(/^PUT .*meals/, 400, { times: 1, body: { message: 'Choose today or an earlier day.' } });
    await openTab('Nutrition');
    await press('Add meal');
    await type('Name', 'Toast');
    await type('Calories', '90');
    await press('Save meal');
    await press(/was not sent/);
    await press(/^Fix/);

    expect(await screen.findByDisplayValue('Toast')).toBeOnTheScreen();
    expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
    await press('Save meal');
    await waitFor(() => expect(api.records.meals).toMatchObject([{ name: 'Toast', kcal: 90 }]));
});

test('without a coach she sets her own target, after a failed load and a retry', async () => {
    let recover;
    const { api } = await renderApp({
        user: { ...HELEN, coachId: null, coachName: null },
        prepare: fake => (recover = fake.fail(/snapshot/, 500)),
    });
    await openTab('Nutrition');
    await screen.findByText('This didn’t load');
    recover();
    await press('Retry');
    await press(/^Set a daily target/);
    await type('Calories', '1,600');
    await type('Protein', '100');
    await type('Carbs', '180');
    await type('Fat', '53');
    await press('Save target');

    expect(await screen.findByText('100 g of protein to go')).toBeOnTheScreen();
    await waitFor(() =>
        expect(api.records['nutrition-targets']).toMatchObject([{ kcal: 1600, startDate: SOUP.date }]),
    );
});

test('the coach opens a meal, and its blank macros are not shown as zero', async () => {
    await renderApp({ user: JOANNA, records: { clients: [onRoster(HELEN)], meals: [SOUP] } });
    await press(/Helen Marsh/);
    await press('Nutrition');
    await press(/^Lentil soup/);

    expect(await screen.findByRole('button', { name: /^Reply about your lunch/ })).toBeOnTheScreen();
    expect(screen.getAllByText('Not entered')).toHaveLength(2);
});
