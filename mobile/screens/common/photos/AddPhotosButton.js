import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { useMe } from '../../../src/context/MeContext';

const AddPhotosButton = ({ clientId }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();

    return useMe().id === clientId ? (
        <IconButton
            variant="filled"
            icon="add"
            label={t('photos.add')}
            onPress={() => navigation.navigate('PhotoCheckIn')}
        />
    ) : null;
};

export default AddPhotosButton;
