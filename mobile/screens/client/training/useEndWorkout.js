import { countSets } from '@damson/domain/openWorkout';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showProblem } from '../../../src/banners';
import { useConfirm } from '../../../src/hooks/useConfirm';
import { useOpenWorkoutActions } from '../../../src/queries/openWorkout';

/** The two ways out of an open workout. Both leave Today beneath, so that Back never reopens the player. */
const useEndWorkout = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { latest, finish, discard } = useOpenWorkoutActions();

    const showSummary = logId => state => {
        const today = { ...state.routes[0], params: { screen: 'Today' } };
        return CommonActions.reset({
            ...state,
            index: 1,
            routes: [today, { name: 'WorkoutSummary', params: { logId } }],
        });
    };

    const discardIfSure = async () => {
        const isSure = await confirm({
            title: t('training.discard.title'),
            message: t('training.discard.message', { count: countSets(latest()).done }),
            confirmLabel: t('training.open.discard'),
            cancelLabel: t('training.discard.keep'),
            destructive: true,
        });
        if (isSure) {
            await discard();
            navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
        }
    };

    return {
        save: async () => navigation.dispatch(showSummary((await finish()).id)),
        discard: () => discardIfSure().catch(showProblem),
    };
};

export default useEndWorkout;
