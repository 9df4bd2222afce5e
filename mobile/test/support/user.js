import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './clock';

// The last match is the one in front: screens beneath it stay mounted.

export const control = async (name, role = 'button', state = {}) =>
    (await screen.findAllByRole(role, { name, ...state })).at(-1);

export const press = async (name, role) => {
    fireEvent.press(await control(name, role, { disabled: false }));
    await settle();
};

export const pressEach = async (...names) => {
    for (const name of names) {
        await press(name);
    }
};

/** A tab has the role of a button on iOS, so it is found by its label. */
export const openTab = async name => {
    fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(,|$)`)));
    await settle();
};

export const type = async (label, text) => {
    fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
};

/** Answers the date or time picker. */
export const pick = async localTime => {
    fireEvent(await screen.findByTestId('picker'), 'confirm', new Date(localTime));
};

export const sees = async text => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
