import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import LogActivitySheet from '../training/LogActivitySheet';

const LogActivityCard = () => {
    const { t } = useTranslation();
    const [isLogging, setIsLogging] = useState(false);

    return (
        <>
            <RowGroup>
                <Row
                    label={t('training.activity.title')}
                    icon="walk-outline"
                    title={t('training.activity.name')}
                    detail={t('training.activity.examples')}
                    prompt={t('common.add')}
                    onPress={() => setIsLogging(true)}
                />
            </RowGroup>
            {isLogging ? <LogActivitySheet onClose={() => setIsLogging(false)} /> : null}
        </>
    );
};

export default LogActivityCard;
