import { resume } from '@damson/domain/assignments';
import { useTranslation } from 'react-i18next';

import TaskButton from '../../../components/TaskButton';
import Text from '../../../components/Text';
import { showDone } from '../../../src/banners';
import useTask from '../../../src/hooks/useTask';
import { formatDate } from '../../../src/i18n/dates';
import { useAssignmentActions } from '../../../src/queries/assigning';

const ResumePlan = ({ plan, today }) => {
    const { t } = useTranslation();
    const { setStatus } = useAssignmentActions(plan);
    const resuming = useTask(() => setStatus('active').then(() => showDone(t('coaching.plan.resume.done'))));
    const { moved } = resume(plan, plan.workouts, today);
    const next = [...moved, ...plan.workouts].find(({ state }) => state === 'scheduled');

    return (
        <>
            {next ? (
                <Text tone="soft">
                    {t('coaching.plan.ifResumed', { date: formatDate(next.date, 'withWeekday') })}
                </Text>
            ) : null}
            <TaskButton task={resuming} icon="play" label={t('coaching.plan.resume.label')} />
        </>
    );
};

export default ResumePlan;
