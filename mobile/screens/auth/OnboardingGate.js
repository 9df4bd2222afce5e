import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ScreenStack from '../../navigation/ScreenStack';
import { showDone } from '../../src/banners';
import { useMe } from '../../src/context/MeContext';
import useSignInLinks from '../../src/hooks/useSignInLinks';
import { CoachStep, ConfirmStep, NotificationsStep } from './onboarding/optionalSteps';
import { GoalStep, HealthStep, NameStep, RoleStep, UnitsStep } from './onboarding/profileSteps';
import { useIsOnboarding } from './onboarding/useOnboarding';

const STEPS = { NameStep, UnitsStep, GoalStep, HealthStep, CoachStep, NotificationsStep, ConfirmStep };

const onboardingRoutes = { RoleStep, ...STEPS };

const Onboarding = () => {
    const { role } = useMe();
    const [routes] = useState(role ? STEPS : onboardingRoutes);
    return <ScreenStack routes={routes} />;
};

const OnboardingGate = ({ children }) => {
    const { t } = useTranslation();
    const { email } = useMe();

    // A link never switches accounts: anyone can send her one of their own.
    useSignInLinks(() => showDone(t('accounts.link.alreadyIn', { email })));

    return useIsOnboarding() ? <Onboarding /> : children;
};

export default OnboardingGate;
