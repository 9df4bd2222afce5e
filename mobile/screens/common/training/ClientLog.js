import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import { showProblem } from '../../../src/banners';
import { formatDate } from '../../../src/i18n/dates';
import { useLogActions } from '../../../src/queries/workoutLogs';
import ReplyButton from '../chat/ReplyButton';
import DoneExercises from './DoneExercises';
import LogHeading from './LogHeading';
import { nameLog } from './wording';

/** A log as the coach sees it. Opening it takes its pain report off her list. */
const ClientLog = ({ log }) => {
    const { t } = useTranslation();
    const { markPainSeen } = useLogActions(log.clientId);
    const seesNewPain = useIsFocused() && log.pain && !log.painSeenAt;
    const subject = t('training.log.subject', { title: nameLog(log), day: formatDate(log.date) });

    useEffect(() => {
        if (seesNewPain) {
            markPainSeen(log.id).catch(showProblem);
        }
    }, [seesNewPain, log.id, markPainSeen]);

    return (
        <Screen
            clientId={log.clientId}
            title={t('training.log.title')}
            action={<ReplyButton clientId={log.clientId} subject={subject} />}
        >
            <ScrollBody>
                <LogHeading log={log} />
                <DoneExercises log={log} />
            </ScrollBody>
        </Screen>
    );
};

export default ClientLog;
