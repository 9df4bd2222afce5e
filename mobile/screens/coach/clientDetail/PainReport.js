import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import useToday from '../../../src/hooks/useToday';
import { timeSince } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';

const PainReport = ({ clientId, report: { logId, date, title, note } }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const when = timeSince(date, useToday(clientId));
    const heading = joinDetails(t('coaching.client.pain', { when }), title);

    return (
        <Notice
            message={note ? `${heading}\n${t('coaching.client.quote', { words: note })}` : heading}
            action={{
                label: t('coaching.client.seePain'),
                onPress: () => navigation.navigate('WorkoutLog', { clientId, logId }),
            }}
        />
    );
};

export default PainReport;
