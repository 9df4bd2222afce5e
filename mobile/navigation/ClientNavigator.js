import NutritionScreen from '../screens/client/NutritionScreen';
import PlanScreen from '../screens/client/PlanScreen';
import ProgressScreen from '../screens/client/ProgressScreen';
import TodayScreen from '../screens/client/today/TodayScreen';
import ChatScreen from '../screens/common/chat/ChatScreen';
import GoalCelebration from '../screens/common/goals/GoalCelebration';
import ClientBackground from '../src/background/ClientBackground';
import { useMe } from '../src/context/MeContext';
import { useUnreadCounts } from '../src/queries/threads';
import { clientRoutes } from './routes';
import ScreenStack from './ScreenStack';
import Tabs from './Tabs';

const ClientTabs = () => {
    const hasCoach = useMe().coachId !== null;
    const unread = useUnreadCounts().total;

    return (
        <>
            <Tabs
                tabs={[
                    { name: 'Today', icon: 'sunny', component: TodayScreen },
                    { name: 'Plan', icon: 'calendar', component: PlanScreen },
                    { name: 'Nutrition', icon: 'restaurant', component: NutritionScreen },
                    { name: 'Progress', icon: 'stats-chart', component: ProgressScreen },
                    hasCoach && { name: 'Chat', icon: 'chatbubble-ellipses', component: ChatScreen, unread },
                ]}
            />
            <GoalCelebration />
        </>
    );
};

const routes = { Tabs: ClientTabs, ...clientRoutes };

const ClientNavigator = () => (
    <>
        <ScreenStack routes={routes} />
        <ClientBackground />
    </>
);

export default ClientNavigator;
