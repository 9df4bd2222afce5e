import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Loadable from '../../../components/Loadable';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import { showDone, showProblem } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import { useConfirm } from '../../../src/hooks/useConfirm';
import { formatDate } from '../../../src/i18n/dates';
import { useScheduledWorkouts } from '../../../src/queries/schedule';
import { useLogActions, useWorkoutLog } from '../../../src/queries/workoutLogs';
import ReplyButton from '../chat/ReplyButton';
import DoneExercises from './DoneExercises';
import LogDetailsSheet from './LogDetailsSheet';
import LogHeading from './LogHeading';
import { nameLog } from './wording';

const OwnLog = ({ log }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { save, remove } = useLogActions(log.clientId);
    const [isEditing, setIsEditing] = useState(false);

    const removeIfSure = async () => {
        if (
            await confirm({ ...t('training.log.confirmDelete', { returnObjects: true }), destructive: true })
        ) {
            await remove(log);
            navigation.goBack();
            showDone(t('training.log.deleted'));
        }
    };

    return (
        <Screen
            title={t('training.log.title')}
            action={
                <Button
                    variant="plain"
                    label={t('common.edit')}
                    spokenLabel={t('training.log.edit')}
                    onPress={() => setIsEditing(true)}
                />
            }
        >
            <ScrollBody>
                <LogHeading log={log} />
                <DoneExercises log={log} onSave={save} />
                <Button
                    variant="danger"
                    icon="trash-outline"
                    label={t('training.log.delete')}
                    onPress={() => removeIfSure().catch(showProblem)}
                />
            </ScrollBody>
            {isEditing ? (
                <LogDetailsSheet
                    title={t('training.log.edit')}
                    log={log}
                    onSave={fields => save({ ...log, ...fields })}
                    onClose={() => setIsEditing(false)}
                />
            ) : null}
        </Screen>
    );
};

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

const WorkoutLogScreen = ({ route }) => {
    const { clientId, logId, workoutId } = route.params;
    const { t } = useTranslation();
    const schedule = useScheduledWorkouts(clientId);
    const found = useWorkoutLog(
        clientId,
        logId ?? schedule.items.find(({ id }) => id === workoutId)?.log?.id,
    );
    const Log = useMe().id === clientId ? OwnLog : ClientLog;

    return found.log ? (
        <Log log={found.log} />
    ) : (
        <Screen title={t('training.log.title')}>
            <ScrollBody>
                <Loadable of={logId ? found : [schedule, found]}>
                    <EmptyState
                        icon="barbell-outline"
                        title={t('training.log.goneTitle')}
                        message={t('training.log.goneMessage')}
                    />
                </Loadable>
            </ScrollBody>
        </Screen>
    );
};

export default WorkoutLogScreen;
