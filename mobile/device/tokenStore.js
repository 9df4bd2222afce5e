import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from 'react-native-keychain';

const item = { service: 'app.damson.tokens' };

// Both tokens are one item, so that no crash can leave half of a pair.
const tokenStore = {
    read: async () => {
        const stored = await getGenericPassword(item);
        return stored ? JSON.parse(stored.password) : null;
    },
    write: tokens =>
        setGenericPassword('tokens', JSON.stringify(tokens), {
            ...item,
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }),
    clear: () => resetGenericPassword(item),
};

export default tokenStore;
