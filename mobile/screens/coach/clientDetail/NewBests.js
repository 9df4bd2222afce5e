import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';

const MAX_NAMED = 3;

const NewBests = ({ clientId, badges }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const exercises = [...new Set(badges.map(badge => badge.detail.exerciseName))];
    const names = exercises.slice(0, MAX_NAMED).join(', ');
    const count = exercises.length - MAX_NAMED;

    return (
        <RowGroup>
            <Row
                title={t('coaching.client.newBests')}
                detail={count > 0 ? t('coaching.client.andMore', { names, count }) : names}
                icon="trophy-outline"
                iconTone="warning"
                onPress={() => navigation.navigate('History', { clientId })}
            />
        </RowGroup>
    );
};

export default NewBests;
