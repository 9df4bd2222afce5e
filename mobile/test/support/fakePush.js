import { createTaps } from '../../../dev/services/taps';

/** A PushService whose `held` reminders and `permission` a test can see and change, and which it can `tap`. */
export const fakePush = (permission = { granted: true, canAsk: false, token: null }) => {
    const push = {
        ...createTaps(),
        permission,
        held: new Map(),
        register: jest.fn(async () => push.permission),
        schedule: jest.fn(async reminder => push.held.set(reminder.id, reminder)),
        cancel: jest.fn(async id => push.held.delete(id)),
    };
    return push;
};
