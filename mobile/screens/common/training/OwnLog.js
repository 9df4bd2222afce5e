import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import { showDone, showProblem } from '../../../src/banners';
import { useConfirm } from '../../../src/hooks/useConfirm';
import { useLogActions } from '../../../src/queries/workoutLogs';
import DoneExercises from './DoneExercises';
import LogDetailsSheet from './LogDetailsSheet';
import LogHeading from './LogHeading';

/** A log as she sees it: to correct or delete. */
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

export default OwnLog;
