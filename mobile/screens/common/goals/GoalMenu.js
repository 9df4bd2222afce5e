import { useTranslation } from 'react-i18next';

import MenuSheet from '../../../components/MenuSheet';
import { showProblem } from '../../../src/banners';
import { useConfirm } from '../../../src/hooks/useConfirm';
import { nameGoal } from '../../../src/i18n/goals';
import { useGoalActions } from '../../../src/queries/goals';

const GoalMenu = ({ clientId, goal, onEdit, onSetNext, onClose }) => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const { abandon, takeUpAgain, remove } = useGoalActions(clientId);

    const askAndRemove = async () => {
        const question = t('goals.confirmDelete', { returnObjects: true });
        if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) {
            await remove(goal).catch(showProblem);
        }
    };

    const actions = [
        goal.status === 'achieved' && {
            icon: 'flag-outline',
            label: t('goals.menu.next'),
            onPress: onSetNext,
        },
        goal.status === 'abandoned' && {
            icon: 'refresh-outline',
            label: t('goals.menu.takeUp'),
            onPress: () => takeUpAgain(goal).catch(showProblem),
        },
        { icon: 'create-outline', label: t('goals.menu.edit'), onPress: onEdit },
        goal.status === 'active' && {
            icon: 'archive-outline',
            label: t('goals.menu.abandon'),
            detail: t('goals.menu.abandonDetail'),
            onPress: () => abandon(goal).catch(showProblem),
        },
        { icon: 'trash-outline', label: t('goals.menu.delete'), destructive: true, onPress: askAndRemove },
    ];

    return <MenuSheet title={nameGoal(goal)} actions={actions} onClose={onClose} />;
};

export default GoalMenu;
