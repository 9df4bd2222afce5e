import { useTranslation } from 'react-i18next';

import BelowFold from '../../../components/BelowFold';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import { useMe } from '../../../src/context/MeContext';
import { useRefreshClient } from '../../../src/queries/records';
import ActivityTiles from './ActivityTiles';
import DevicePrompt from './DevicePrompt';
import Greeting from './Greeting';
import JoinCoachCard from './JoinCoachCard';
import LogActivityCard from './LogActivityCard';
import NotificationsNotice from './NotificationsNotice';
import OpenWorkoutCard from './OpenWorkoutCard';
import SleepCard from './SleepCard';
import TodayHabits from './TodayHabits';
import TodayReminders from './TodayReminders';
import TodayWorkouts from './TodayWorkouts';
import WeighInCard from './WeighInCard';

const TodayScreen = () => {
    const { t } = useTranslation();
    const me = useMe();

    return (
        <Screen title={t('common.tab.Today')}>
            <ScrollBody onRefresh={useRefreshClient(me.id)}>
                <Greeting />
                <JoinCoachCard />
                <OpenWorkoutCard />
                <TodayWorkouts />
                <ActivityTiles />
                <NotificationsNotice />
                <TodayHabits />
                <BelowFold>
                    <Section title={t('common.yourDay')}>
                        <WeighInCard />
                        <LogActivityCard />
                        <SleepCard />
                        <DevicePrompt />
                    </Section>
                    <TodayReminders />
                </BelowFold>
            </ScrollBody>
        </Screen>
    );
};

export default TodayScreen;
