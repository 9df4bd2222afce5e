import ApiError from '../api/ApiError';
import { isBeneath, keyOf } from './writes';

const LANES = ['records', 'files', 'messages'];
const MAX_FAULTS = 5;
const MAX_MESSAGE_REFUSALS = 3;

// A message may wait long for the socket, and a conversation keeps its order, photos included.
const laneOf = write => {
    if (write.resource === 'messages') {
        return 'messages';
    }
    return write.file ? 'files' : 'records';
};

const backoff = failures => Math.min(1000 * 2 ** (failures - 1), 30_000) * (0.75 + Math.random() / 2);

// A flight or a fast clock can date a record ahead of the server's today.
const isPassing = refusal => refusal.code === 'in_future' || !new ApiError(refusal).isRefusal;

// Not a message: she has been told that it was not sent, and may have said it another way since.
const mayYetSucceed = write =>
    Boolean(write.refusal) && isPassing(write.refusal) && laneOf(write) !== 'messages';

/**
 * Sends the outbox in order, files and messages in their own lanes. `deliver(write, signal)` sends one.
 * A write that is refused (a message, repeatedly), or keeps failing while the server is up, is set aside.
 * If the cause may pass, it gets another try every two minutes or so, and so goes by itself.
 */
export const startCourier = ({ outbox, deliver, isServerUp, retryDelay = backoff }) => {
    const lanes = LANES.map(name => ({ name, sending: null, timer: null, failures: 0 }));
    const failedTries = new WeakMap();
    const dueAnotherTry = new WeakSet();
    const stopper = new AbortController();
    let anotherTryTimer;

    const grantAnotherTry = () => {
        clearTimeout(anotherTryTimer);
        outbox
            .get()
            .filter(mayYetSucceed)
            .forEach(write => dueAnotherTry.add(write));
        advance();
    };

    const countFailedTry = write => failedTries.set(write, (failedTries.get(write) ?? 0) + 1).get(write);

    const isHopeless = async (write, error) => {
        if (error.isRefusal) {
            return laneOf(write) !== 'messages' || countFailedTry(write) >= MAX_MESSAGE_REFUSALS;
        }
        if ([401, 429].includes(error.status) || !(await isServerUp())) {
            return false;
        }
        return dueAnotherTry.has(write) || countFailedTry(write) >= MAX_FAULTS;
    };

    const setAside = async (write, { status, code, message, fields }) => {
        await outbox.amend(write, { refusal: { status, code, message, fields } });
        clearTimeout(anotherTryTimer);
        if (!stopper.signal.aborted && outbox.get().some(mayYetSucceed)) {
            anotherTryTimer = setTimeout(grantAnotherTry, 4 * retryDelay(Infinity));
        }
    };

    const deliverOrSetAside = async write => {
        try {
            await deliver(write, stopper.signal);
        } catch (error) {
            if (stopper.signal.aborted || !(await isHopeless(write, error))) {
                throw error;
            }
            return setAside(write, error);
        }
        return outbox.remove(write);
    };

    const resume = lane => {
        clearTimeout(lane.timer);
        lane.timer = null;
        advance();
    };

    const send = async (lane, write) => {
        lane.sending = keyOf(write);
        try {
            await deliverOrSetAside(write);
            lane.failures = 0;
        } catch {
            if (!stopper.signal.aborted) {
                lane.timer = setTimeout(() => resume(lane), retryDelay(++lane.failures));
            }
        }
        lane.sending = null;
        advance();
    };

    // A tick would be refused for good while the server has yet to hear of its habit.
    const isReady = write =>
        (!write.refusal || dueAnotherTry.has(write)) &&
        lanes.every(lane => lane.sending !== keyOf(write)) &&
        !outbox.get().some(other => mayYetSucceed(other) && isBeneath(write, other));

    const advance = () => {
        for (const lane of lanes) {
            const isFree = !stopper.signal.aborted && !lane.sending && !lane.timer;
            const next = isFree && outbox.get().find(write => laneOf(write) === lane.name && isReady(write));
            if (next) {
                send(lane, next);
            }
        }
    };

    const unsubscribe = outbox.subscribe(advance);
    grantAnotherTry();

    return {
        sendNow: () => {
            grantAnotherTry();
            lanes.forEach(resume);
        },
        stop: () => {
            stopper.abort();
            unsubscribe();
            clearTimeout(anotherTryTimer);
            lanes.forEach(lane => clearTimeout(lane.timer));
        },
    };
};
