import { oneAtATime } from './oneAtATime';

// Outside any user's folder, so that her reminders can be cancelled however her sign-in ended.
const HELD = 'reminders';

/** Gives `keep(reminders)`, which makes the PushService hold just those. Calls run one after another. */
export const createReminderKeeper = ({ push, storage }) => {
    // Empty at each start, since Android drops the alarms of an app that was stopped by force.
    const scheduled = new Map();
    const inTurn = oneAtATime();

    const reconcile = async wanted => {
        const held = (await storage.read(HELD)) ?? {};
        const now = new Date().toISOString();
        // One that has rung stays on show. One whose time she moved into the past must not ring at the old time.
        const kept = wanted.filter(({ id, at }) => at > now || held[id] === at);
        const times = Object.fromEntries(kept.map(({ id, at }) => [id, at]));

        const unwanted = Object.keys(held).filter(id => !times[id]);
        const changed = kept.filter(
            reminder => reminder.at > now && scheduled.get(reminder.id) !== JSON.stringify(reminder),
        );
        if (unwanted.length + changed.length === 0) {
            return;
        }

        // In this order, so that whenever the app is killed, all that the phone holds is on record.
        for (const id of unwanted) {
            scheduled.delete(id);
            await push.cancel(id);
        }
        await storage.write(HELD, times);
        for (const reminder of changed) {
            await push.schedule(reminder);
            scheduled.set(reminder.id, JSON.stringify(reminder));
        }
    };

    return wanted => inTurn(() => reconcile(wanted));
};
