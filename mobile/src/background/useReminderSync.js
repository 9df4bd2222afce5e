import { planReminders, timerAlertOf } from '@damson/domain/reminders';
import { t } from 'i18next';
import moment from 'moment-timezone';
import { useEffect, useRef } from 'react';

import { showProblem } from '../banners';
import { useAccount } from '../context/AccountContext';
import { useKeepReminders } from '../context/RemindersContext';
import useObservable from '../hooks/useObservable';
import { inFront } from '../offline/connectivity';
import { OPEN_WORKOUT } from '../queries/openWorkout';
import { useNotificationPermission, useReminderAgenda } from '../queries/reminders';
import usePushToken from './usePushToken';
import useReminderTaps from './useReminderTaps';

const inWords = ({ id, at, kind, refId, title }) => ({
    id,
    at,
    title,
    body: t(`reminders.alert.${kind}`),
    data: { kind, refId },
});

/** Keeps the PushService in step with her plan, her habits and her open workout. */
const useReminderSync = () => {
    const keep = useKeepReminders();
    const { granted, token } = useNotificationPermission() ?? {};
    const agenda = useReminderAgenda();
    const isInFront = useObservable(inFront);
    // While the app is in front, its own timer tells her.
    const unwatched = useObservable(useAccount().drafts, drafts => (isInFront ? null : drafts[OPEN_WORKOUT]));
    const timerAlerts = useRef([]);

    usePushToken(token);
    useReminderTaps();

    useEffect(() => {
        if (!agenda || granted === undefined) {
            return;
        }
        const now = new Date().toISOString();
        const running = timerAlertOf(unwatched);
        // The app may be awake enough to end the timer, which must not take back the alert as it rings.
        const rung = timerAlerts.current.filter(({ id, at }) => unwatched && at <= now && id !== running?.id);
        timerAlerts.current = running ? [running, ...rung] : rung;

        const wanted = granted
            ? [...timerAlerts.current, ...planReminders(agenda, { now, timeZone: moment.tz.guess(true) })]
            : [];
        keep(wanted.map(inWords)).catch(showProblem);
    }, [keep, granted, agenda, unwatched, isInFront]);
};

export default useReminderSync;
