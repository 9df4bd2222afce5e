import { render, screen } from '@testing-library/react-native';

import App from '../../App';
import deviceStorage from '../../src/offline/deviceStorage';
import { idleTime, settle } from './clock';
import { installFakeApi } from './fakeApi';
import { fakeServices } from './fakeServices';
import { HELEN } from './people';

/**
 * The whole app on a clean phone, signed in as `user` unless `signedIn` is false. `prepare(api)` runs
 * before it starts. Unless it `preparesTabs`, each is rendered only once opened. Gives `{ api, services, restart }`.
 */
export const renderApp = async ({
    user = HELEN,
    signedIn = true,
    records,
    services: extra,
    prepare,
    preparesTabs = false,
} = {}) => {
    idleTime.comes = preparesTabs;
    const api = installFakeApi({ user, records });
    const services = { ...fakeServices(), ...extra };

    await deviceStorage.clear();
    if (signedIn) {
        await services.tokenStore.write({ ...api.issueTokens(), userId: user.id });
        await deviceStorage.write('currentUser', user);
    }
    await prepare?.(api);

    const start = async () => {
        render(<App services={services} />);
        await settle();
        await settle();
    };
    const restart = async () => {
        screen.unmount();
        await settle();
        await start();
    };

    await start();
    return { api, services, restart };
};
