import { AppRegistry } from 'react-native';

import App from '../../mobile/App';
import { name } from '../../mobile/app.json';
import deviceServices from '../../mobile/device/deviceServices';

// The address that `npm run dev` prints. Signed links point there too.
const services = { ...deviceServices, apiUrl: process.env.DAMSON_API_URL ?? 'http://localhost:5173' };

const Damson = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Damson);
