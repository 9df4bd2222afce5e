import { View } from 'react-native';

export default () => {
    let tokens = null;
    return {
        apiUrl: 'https://api.damson.example',
        tokenStore: {
            read: async () => tokens,
            write: async fresh => {
                tokens = fresh;
            },
            clear: async () => {
                tokens = null;
            },
        },
        confirm: jest.fn(async () => true),
        DatePicker: props => <View testID="picker" {...props} />,
        keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
        openSystemSettings: jest.fn(async () => {}),
    };
};
