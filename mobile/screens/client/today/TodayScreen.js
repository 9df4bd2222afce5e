import { firstName } from '@damson/domain/text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BelowFold from '../../../components/BelowFold';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { formatDate } from '../../../src/i18n/dates';
import { useRefreshClient } from '../../../src/queries/records';
import { useTheme } from '../../../src/theme';
import ActivityTiles from './ActivityTiles';
import DevicePrompt from './DevicePrompt';
import JoinCoachCard from './JoinCoachCard';
import LogActivityCard from './LogActivityCard';
import NotificationsNotice from './NotificationsNotice';
import OpenWorkoutCard from './OpenWorkoutCard';
import SleepCard from './SleepCard';
import TodayHabits from './TodayHabits';
import TodayReminders from './TodayReminders';
import TodayWorkouts from './TodayWorkouts';
import WeighInCard from './WeighInCard';

const partOfDay = () => {
    const hour = new Date().getHours();
    if (hour < 12) {
        return 'morning';
    }
    return hour < 18 ? 'afternoon' : 'evening';
};

const TodayScreen = () => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const me = useMe();
    const today = useToday(me.id);

    return (
        <Screen title={t('common.tab.Today')}>
            <ScrollBody onRefresh={useRefreshClient(me.id)}>
                <View>
                    <Text variant="detail" tone="soft">
                        {formatDate(today, 'long')}
                    </Text>
                    <Text variant={isCramped ? 'section' : 'title'}>
                        {t(`common.greeting.${partOfDay()}`, { name: firstName(me.displayName) })}
                    </Text>
                </View>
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
