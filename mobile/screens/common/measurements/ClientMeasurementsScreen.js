import { useTranslation } from 'react-i18next';

import Screen from '../../../components/screen/Screen';
import { useRecentReadings } from '../../../src/queries/measurements';
import ReplyButton from '../chat/ReplyButton';
import MeasurementsPanel from './MeasurementsPanel';

const ClientMeasurementsScreen = ({ route }) => {
    const { clientId } = route.params;
    const { t } = useTranslation();
    const hasReadings = useRecentReadings(clientId).items.length > 0;
    const reply = <ReplyButton clientId={clientId} subject={t('measurements.replySubject')} />;

    return (
        <Screen
            clientId={clientId}
            title={t('common.progress.measurements')}
            action={hasReadings ? reply : null}
        >
            <MeasurementsPanel clientId={clientId} />
        </Screen>
    );
};

export default ClientMeasurementsScreen;
