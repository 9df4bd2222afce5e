import { firstName } from '@damson/domain/text';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/screen/Screen';
import { useClient } from '../../../src/queries/roster';
import PhotosPanel from './PhotosPanel';

const ClientPhotosScreen = ({ route }) => {
    const { t } = useTranslation();
    const { clientId } = route.params;
    const name = firstName(useClient(clientId)?.displayName);

    return (
        <Screen title={name ? t('photos.titleOf', { name }) : t('photos.title')}>
            <PhotosPanel clientId={clientId} />
        </Screen>
    );
};

export default ClientPhotosScreen;
