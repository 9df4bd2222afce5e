import { AppRegistry } from 'react-native';

import App from './App';
import { name } from './app.json';
import deviceServices from './device/deviceServices';

const services = { ...deviceServices, apiUrl: process.env.DAMSON_API_URL.replace(/\/+$/, '') };

const Damson = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Damson);
