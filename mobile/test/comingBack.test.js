import { screen } from '@testing-library/react-native';

import { comeBackAfter } from './support/clock';
import { renderApp } from './support/renderApp';
import { openTab, press } from './support/user';

const HOUR = 3600;

test('the greeting follows the time at which she comes back', async () => {
    await renderApp();
    expect(await screen.findByText('Good morning, Helen')).toBeOnTheScreen();

    await comeBackAfter(10 * HOUR);
    expect(screen.getByText('Good evening, Helen')).toBeOnTheScreen();
});

test('Nutrition stays on the day that she turned to only until midnight', async () => {
    await renderApp();
    await openTab('Nutrition');
    await press('Previous day');

    await comeBackAfter(HOUR);
    expect(screen.getByRole('button', { name: /^Yesterday/ })).toBeOnTheScreen();

    await comeBackAfter(24 * HOUR);
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});
