import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import { formatDate } from '../../../src/i18n/dates';

const NextPlanRow = ({ plan, onPress }) => {
    const { t } = useTranslation();
    return (
        <Row
            title={t('schedule.plan.upNext', { title: plan.title })}
            detail={t('schedule.plan.starts', { date: formatDate(plan.startDate, 'withWeekday') })}
            icon="calendar-outline"
            iconTone="accent"
            onPress={onPress}
        />
    );
};

export default NextPlanRow;
