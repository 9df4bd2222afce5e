import { keyOf } from './writes';

const LANES = ['records', 'files', 'messages'];
const MAX_FAULTS = 5;

// A message may wait long for the socket, and a conversation keeps its order, photos included.
const laneOf = write => {
    if (write.resource === 'messages') {
        return 'messages';
    }
    return write.file ? 'files' : 'records';
};

const backoff = failures => Math.min(1000 * 2 ** (failures - 1), 30_000) * (0.75 + Math.random() / 2);

/**
 * Sends the outbox in order, files and messages in their own lanes. `deliver(write, signal)` sends one and
 * removes it. A write that is refused, or keeps failing while the server is up, is set aside.
 */
export const startCourier = ({ outbox, deliver, isServerUp, retryDelay = backoff }) => {
    const lanes = LANES.map(name => ({ name, sending: null, timer: null, failures: 0 }));
    const faults = new WeakMap();
    const stopper = new AbortController();

    const isHopeless = async (write, error) => {
        if (error.isRefusal) {
            return true;
        }
        if ([401, 429].includes(error.status) || !(await isServerUp())) {
            return false;
        }
        faults.set(write, (faults.get(write) ?? 0) + 1);
        return faults.get(write) >= MAX_FAULTS;
    };

    const deliverOrSetAside = async write => {
        try {
            await deliver(write, stopper.signal);
        } catch (error) {
            if (stopper.signal.aborted || !(await isHopeless(write, error))) {
                throw error;
            }
            const { status, code, message, fields } = error;
            await outbox.amend(write, { refusal: { status, code, message, fields } });
        }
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

    const isReady = write => !write.refusal && lanes.every(lane => lane.sending !== keyOf(write));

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
    advance();

    return {
        sendNow: () => lanes.forEach(resume),
        stop: () => {
            stopper.abort();
            unsubscribe();
            lanes.forEach(lane => clearTimeout(lane.timer));
        },
    };
};
