import { useTranslation } from 'react-i18next';

import Screen from '../../../components/screen/Screen';
import PhotosPanel from './PhotosPanel';

const ClientPhotosScreen = ({ route }) => {
    const { t } = useTranslation();
    const { clientId } = route.params;

    return (
        <Screen clientId={clientId} title={t('photos.title')}>
            <PhotosPanel clientId={clientId} />
        </Screen>
    );
};

export default ClientPhotosScreen;
