import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';

import localPush from '../../dev/phone/localPush';

jest.mock('react-native-notify-kit', () => {
    const mock = require('react-native-notify-kit/jest-mock');
    mock.default.getInitialNotification.mockResolvedValue(null);
    return mock;
});

const [[inBackground]] = notifee.onBackgroundEvent.mock.calls;
const reminder = { id: 'rest', title: 'Legs', body: 'Rest is over.', data: { kind: 'rest', refId: 'legs' } };

test('the phone’s reminders tell "not asked yet" from "denied"', async () => {
    const { DENIED, NOT_DETERMINED } = AuthorizationStatus;
    notifee.getNotificationSettings.mockResolvedValue({
        authorizationStatus: Platform.select({ ios: NOT_DETERMINED, android: DENIED }),
    });
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    expect(await localPush.register({ ask: false })).toEqual({ granted: false, canAsk: true, token: null });
    expect(notifee.requestPermission).not.toHaveBeenCalled();

    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: DENIED });
    expect(await localPush.register()).toEqual({ granted: false, canAsk: false, token: null });
});

test('a reminder becomes a timed notification, unless its time has gone', async () => {
    const timestamp = Date.now() + 90_000;
    await localPush.schedule({ ...reminder, at: new Date().toISOString() });
    await localPush.schedule({ ...reminder, at: new Date(timestamp).toISOString() });

    expect(notifee.createTriggerNotification.mock.calls).toMatchObject([[reminder, { timestamp }]]);
});

test('a tap from before the app listened is passed on once', async () => {
    const handler = jest.fn();
    await inBackground({ type: EventType.PRESS, detail: { notification: reminder } });
    localPush.onOpen(handler)();
    localPush.onOpen(handler);
    await inBackground({ type: EventType.DISMISSED, detail: { notification: reminder } });

    expect(handler.mock.calls).toEqual([[reminder.data]]);
});
