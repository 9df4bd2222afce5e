import { addDays } from '@damson/domain/dates';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Each test starts at 09:00 on this Monday, in whatever zone the machine is in. */
export const TODAY = '2027-01-11';

export const day = offset => addDays(TODAY, offset);

/** From here, time moves only while a test waits, so a slow machine sees what a quick one does. */
export const resetClock = () => {
    // Fake timers that are replaced take whatever they had pending with them.
    jest.useFakeTimers({
        now: new Date(`${TODAY}T09:00`),
        doNotFake: [
            'nextTick',
            'queueMicrotask',
            'setImmediate',
            'clearImmediate',
            'requestIdleCallback',
            'cancelIdleCallback',
        ],
    });
};

/** With idle time, the app prepares the tabs that she has not opened. That nearly doubles the work of a test. */
export const idleTime = { comes: false };

export const pass = milliseconds => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets promises and zero-length timers run, which is all that the fake API and storage need. */
export const settle = () => pass(20);

/** Moves the clock on without running a timer, as a locked phone does. */
export const sleepFor = seconds => jest.setSystemTime(Date.now() + seconds * 1000);

/** She puts the phone away, and then opens the app where she left it. */
export const comeBackAfter = async seconds => {
    const tell = state =>
        act(() =>
            AppState.addEventListener.mock.calls.forEach(
                ([event, listener]) => event === 'change' && listener(state),
            ),
        );
    tell('background');
    sleepFor(seconds);
    tell('active');
    await settle();
};
