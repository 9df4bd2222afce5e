import { createTaps } from '../../services/taps';
import { showNotification } from '../notification/showNotification';

/** After a computer's sleep, what is long overdue is dropped rather than shown all at once. */
const TOO_LATE_MS = 10 * 60_000;

const waiting = new Map();
const showing = new Map();
const taps = createTaps();

const cancel = async id => {
    waiting.delete(id);
    showing.get(id)?.close();
    showing.delete(id);
};

const ringWhatIsDue = () => {
    for (const reminder of waiting.values()) {
        const late = Date.now() - Date.parse(reminder.at);
        if (late >= 0) {
            cancel(reminder.id);
        }
        if (late >= 0 && late < TOO_LATE_MS) {
            showing.set(
                reminder.id,
                showNotification(reminder, () => taps.tap(reminder.data)),
            );
        }
    }
};

// One timeout for each would overflow after 24 days, and stand still while the computer sleeps.
setInterval(ringWhatIsDue, 1000);

/** A PushService that rings for as long as the page is open. */
const push = {
    register: async ({ ask = true } = {}) => {
        if (ask) {
            await Notification.requestPermission();
        }
        const { state } = await navigator.permissions.query({ name: 'notifications' });
        return { granted: state === 'granted', canAsk: state === 'prompt', token: null };
    },
    schedule: async reminder => {
        waiting.set(reminder.id, reminder);
    },
    cancel,
    onOpen: taps.onOpen,
};

export default push;
