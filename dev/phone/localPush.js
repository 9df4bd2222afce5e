import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import notifee, {
    AlarmType,
    AndroidImportance,
    AuthorizationStatus,
    EventType,
    TriggerType,
} from 'react-native-notify-kit';

import { createTaps } from '../services/taps';

const CHANNEL = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.HIGH, sound: 'default' };
const ANDROID_13 = 33;
/** The library throws for a time that has gone by when it looks. */
const LEAD_MS = 100;

const storage = createAsyncStorage('local-push');
const taps = createTaps();

// The library wants its listeners before the app renders.
const onEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
        taps.tap(detail.notification.data);
    }
};
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

// iOS reports the tap that started the app as an event.
if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => initial && taps.tap(initial.notification.data));
}

// Android says "denied" also before it has asked.
const canAskWhen = async status =>
    Platform.OS === 'android'
        ? Platform.Version >= ANDROID_13 && !(await storage.getItem('asked'))
        : status === AuthorizationStatus.NOT_DETERMINED;

/** A PushService of notifications that the phone itself keeps and rings. */
const localPush = {
    register: async ({ ask = true } = {}) => {
        if (ask) {
            await notifee.requestPermission();
            await storage.setItem('asked', 'yes');
        }
        const { authorizationStatus: status } = await notifee.getNotificationSettings();
        return {
            granted: status >= AuthorizationStatus.AUTHORIZED,
            canAsk: await canAskWhen(status),
            token: null,
        };
    },

    schedule: async ({ at, ...notification }) => {
        const channelId = await notifee.createChannel(CHANNEL);
        const timestamp = Date.parse(at);
        if (timestamp > Date.now() + LEAD_MS) {
            await notifee.createTriggerNotification(
                {
                    ...notification,
                    android: { channelId, smallIcon: 'mark', pressAction: { id: 'default' } },
                    ios: { sound: 'default' },
                },
                // Where Android allows no exact alarm, the library sets an inexact one.
                {
                    type: TriggerType.TIMESTAMP,
                    timestamp,
                    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
                },
            );
        }
    },

    cancel: id => notifee.cancelNotification(id),
    onOpen: taps.onOpen,
};

export default localPush;
