import ClientMeasurementsScreen from '../../screens/common/measurements/ClientMeasurementsScreen';
import SiteScreen from '../../screens/common/measurements/SiteScreen';

export default {
    both: { Site: SiteScreen },
    coach: { ClientMeasurements: ClientMeasurementsScreen },
};
