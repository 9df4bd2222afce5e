import { LEGS } from '../../test/tour';
import { authRoutes } from '../navigation/AuthNavigator';
import { clientRoutes, coachRoutes } from '../navigation/routes';
import { onboardingRoutes } from '../screens/auth/OnboardingGate';
import { tab as tabs } from '../src/i18n/en/common.json';

test('the tour stops at every screen that the app registers, and at no other', () => {
    const registered = { ...authRoutes, ...onboardingRoutes, ...tabs, ...clientRoutes, ...coachRoutes };
    const toured = LEGS.flatMap(leg => leg.stops).flatMap(stop => stop.route ?? []);

    expect(new Set(toured)).toEqual(new Set(Object.keys(registered)));
});
