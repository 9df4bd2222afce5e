import { endHold, stopTimers } from '@damson/domain/openWorkout';
import { t } from 'i18next';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, Vibration } from 'react-native';

import { onWaking } from '../offline/connectivity';
import { useOpenWorkout } from '../queries/openWorkout';

// Android takes pauses and pulses in turn. On iOS each number starts a pulse of 400 ms.
const TWO_PULSES = Platform.OS === 'ios' ? [0, 600] : [0, 400, 200, 400];

/** A timer that ran out longer ago than this, while the phone was asleep, ends quietly. */
const STALE_MS = 3000;

/** Ends her rest or her timed set when its time is up, whichever screen she is on. */
const useWorkoutTimers = () => {
    const { workout, change } = useOpenWorkout();
    const isHold = Boolean(workout?.hold);
    const endsAt = isHold ? workout.hold.endsAt : workout?.restEndsAt;

    useEffect(() => {
        if (!endsAt) {
            return undefined;
        }
        let timer;
        const check = () => {
            clearTimeout(timer);
            const left = Date.parse(endsAt) - Date.now();
            if (left > 0) {
                timer = setTimeout(check, left);
                return;
            }
            if (left > -STALE_MS) {
                Vibration.vibrate(TWO_PULSES);
                AccessibilityInfo.announceForAccessibility(
                    t(isHold ? 'training.hold.over' : 'training.rest.over'),
                );
            }
            change(isHold ? endHold : stopTimers);
        };

        check();
        const stopWatching = onWaking(check);
        return () => {
            clearTimeout(timer);
            stopWatching();
        };
    }, [endsAt, isHold, change]);
};

export default useWorkoutTimers;
