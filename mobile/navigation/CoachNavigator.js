import ClientListScreen from '../screens/coach/clients/ClientListScreen';
import LibraryScreen from '../screens/coach/library/LibraryScreen';
import ThreadListScreen from '../screens/coach/ThreadListScreen';
import { ClientsProvider } from '../src/queries/roster';
import { useUnreadCounts } from '../src/queries/threads';
import { coachRoutes } from './routes';
import ScreenStack from './ScreenStack';
import Tabs from './Tabs';

const CoachTabs = () => (
    <Tabs
        tabs={[
            { name: 'Clients', icon: 'people', component: ClientListScreen },
            { name: 'Library', icon: 'barbell', component: LibraryScreen },
            {
                name: 'Chat',
                icon: 'chatbubble-ellipses',
                component: ThreadListScreen,
                unread: useUnreadCounts().total,
            },
        ]}
    />
);

const routes = { Tabs: CoachTabs, ...coachRoutes };

const CoachNavigator = () => (
    <ClientsProvider>
        <ScreenStack routes={routes} />
    </ClientsProvider>
);

export default CoachNavigator;
