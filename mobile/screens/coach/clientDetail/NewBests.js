import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { nameSome } from '../clients/wording';

const NewBests = ({ clientId, badges }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const exercises = [...new Set(badges.map(badge => badge.detail.exerciseName))];

    return (
        <RowGroup>
            <Row
                title={t('coaching.client.newBests')}
                detail={nameSome(exercises)}
                icon="trophy-outline"
                iconTone="warning"
                onPress={() => navigation.navigate('History', { clientId })}
            />
        </RowGroup>
    );
};

export default NewBests;
