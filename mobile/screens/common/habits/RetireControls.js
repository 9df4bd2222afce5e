import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { showProblem, showUndo } from '../../../src/banners';
import { useConfirm } from '../../../src/hooks/useConfirm';
import { useHabitActions } from '../../../src/queries/habits';

const RetireControls = ({ habit }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const confirm = useConfirm();
    const { save, remove } = useHabitActions(habit.clientId);
    const setActive = active => save({ ...habit, active });

    const retire = async () => {
        await setActive(false);
        showUndo(t('habits.retiredDone'), () => setActive(true));
    };

    const deleteForGood = async () => {
        if (await confirm({ ...t('habits.confirmDelete', { returnObjects: true }), destructive: true })) {
            navigation.goBack();
            await remove(habit);
        }
    };

    return habit.active ? (
        <Button
            variant="tinted"
            icon="archive-outline"
            label={t('habits.retire')}
            onPress={() => retire().catch(showProblem)}
        />
    ) : (
        <>
            <Button label={t('habits.revive')} onPress={() => setActive(true).catch(showProblem)} />
            <Button
                variant="danger"
                label={t('habits.delete')}
                onPress={() => deleteForGood().catch(showProblem)}
            />
        </>
    );
};

export default RetireControls;
