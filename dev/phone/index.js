import { AppRegistry } from 'react-native';

import App from '../../mobile/App';
import { name } from '../../mobile/app.json';
import deviceServices from '../../mobile/device/deviceServices';
import localBilling from '../services/localBilling';
import { createLocalHealth } from '../services/localHealth';
import localPush from './localPush';

const services = {
    ...deviceServices,
    // The address that `npm run dev` prints. Signed links point there too.
    apiUrl: process.env.DAMSON_API_URL ?? 'http://localhost:5173',
    billing: localBilling,
    health: createLocalHealth(deviceServices),
    push: localPush,
};

const Damson = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Damson);
