import { fireEvent, screen } from '@testing-library/react-native';

// The last match is the one in front: screens beneath it stay mounted. Like her, neither waits for the
// work that it starts.

export const press = async (name, role = 'button') => {
    fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
};

export const type = async (label, text) => {
    fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
};
