import DevicesScreen from '../../screens/client/devices/DevicesScreen';

export default { client: { Devices: DevicesScreen } };
