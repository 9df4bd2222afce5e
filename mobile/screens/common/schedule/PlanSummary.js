import { wasCutShort } from '@damson/domain/assignments';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import { Inline } from '../../../components/layout';
import Pill from '../../../components/Pill';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { formatDate } from '../../../src/i18n/dates';

const StatusPill = ({ plan, today }) => {
    const { t } = useTranslation();
    const { status, startDate, endDate } = plan;
    if (status === 'paused') {
        return <Pill icon="pause" tone="warning" label={t('schedule.plan.paused')} />;
    }
    if (endDate < today) {
        return wasCutShort(plan) ? (
            <Pill tone="soft" label={t('schedule.plan.ended')} />
        ) : (
            <Pill icon="checkmark" tone="success" label={t('schedule.plan.finished')} />
        );
    }
    return startDate > today ? (
        <Pill tone="accent" label={t('schedule.plan.starts', { date: formatDate(startDate) })} />
    ) : null;
};

const PlanSummary = ({ plan, today, children }) => {
    const { t } = useTranslation();
    const progress = t('schedule.plan.progress', { done: plan.completedCount, count: plan.totalCount });

    return (
        <Card>
            <View>
                <Inline spread wrap>
                    <Text role="heading" variant="section">
                        {plan.title}
                    </Text>
                    <StatusPill plan={plan} today={today} />
                </Inline>
                <Text variant="detail" tone="soft">
                    {progress}
                </Text>
            </View>
            <ProgressBar fraction={plan.completedCount / plan.totalCount} label={plan.title} />
            {children}
        </Card>
    );
};

export default PlanSummary;
