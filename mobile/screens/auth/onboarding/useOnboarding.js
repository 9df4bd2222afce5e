import { useNavigation, useRoute } from '@react-navigation/native';

import { useMe } from '../../../src/context/MeContext';
import { useServices } from '../../../src/context/ServicesContext';
import useDraft from '../../../src/hooks/useDraft';
import { useAccountActions } from '../../../src/queries/profile';

const useAnswers = () => useDraft('onboarding');

/** Her profile is saved part of the way through, and the draft of her answers holds her for the rest. */
export const useIsOnboarding = () => {
    const { role, displayName } = useMe();
    const [answers] = useAnswers();
    return !role || !displayName || answers !== null;
};

/** For the step on screen: its place among hers, her `profile` so far, and `next(answers?)`. */
export const useOnboarding = () => {
    const navigation = useNavigation();
    const step = useRoute().name;
    const me = useMe();
    const { push } = useServices();
    const { saveProfile } = useAccountActions();
    const [answers, saveAnswers] = useAnswers();

    const profile = { ...me, ...answers };
    const isClient = profile.role !== 'coach';
    const profileSteps = [
        navigation.getState().routeNames.includes('RoleStep') && 'RoleStep',
        'NameStep',
        'UnitsStep',
        isClient && 'GoalStep',
        isClient && 'HealthStep',
    ].filter(Boolean);
    const steps = [
        ...profileSteps,
        isClient && 'CoachStep',
        isClient && push && 'NotificationsStep',
        (!me.emailConfirmed || step === 'ConfirmStep') && 'ConfirmStep',
    ].filter(Boolean);
    const index = steps.indexOf(step);

    const next = async latest => {
        const all = { ...answers, ...latest };
        saveAnswers(all);
        if (step === profileSteps.at(-1)) {
            await saveProfile(all);
        }
        if (step === steps.at(-1)) {
            saveAnswers(null);
        } else {
            navigation.navigate(steps[index + 1]);
        }
    };

    return { profile, isClient, index, count: steps.length, next };
};
