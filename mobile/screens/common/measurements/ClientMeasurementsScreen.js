import { useTranslation } from 'react-i18next';

import Screen from '../../../components/screen/Screen';
import ReplyButton from '../chat/ReplyButton';
import MeasurementsPanel from './MeasurementsPanel';

const ClientMeasurementsScreen = ({ route }) => {
    const { clientId } = route.params;
    const { t } = useTranslation();

    return (
        <Screen
            clientId={clientId}
            title={t('common.progress.measurements')}
            action={<ReplyButton clientId={clientId} subject={t('measurements.replySubject')} />}
        >
            <MeasurementsPanel clientId={clientId} />
        </Screen>
    );
};

export default ClientMeasurementsScreen;
