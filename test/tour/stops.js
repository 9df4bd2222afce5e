/**
 * The words that the tour is written in. A stop names what is on show once its steps are done. A step
 * that is a string or a pattern taps the first button of that name.
 */
export const screen = (name, route, ...steps) => ({ name, route, steps: steps.flat() });

export const sheet = (name, title, ...steps) => ({ name, title, steps: steps.flat() });

/** A screen that shows its skeleton. */
export const loading = (...stop) => ({ ...screen(...stop), isLoading: true });

export const tab = name => ({ kind: 'tap', role: 'tab', name: new RegExp(`^${name}`) });

export const choose = name => ({ kind: 'tap', role: 'radio', name });

export const tick = name => ({ kind: 'tap', role: 'checkbox', name });

export const type = (label, text) => ({ kind: 'type', label, text });

export const takePhoto = name => ({ kind: 'takePhoto', name });

export const openLink = path => ({ kind: 'openLink', path });

export const TYPE_MAILED_CODE = { kind: 'typeMailedCode' };

export const LOSE_SIGNAL = { kind: 'loseSignal' };

// From these steps on, every read of a client's records fails or hangs, or every write is refused.
export const SERVER_FAILS = {
    kind: 'answer',
    method: 'GET',
    reply: { status: 500, json: { code: 'server_fault' } },
};

export const SERVER_STALLS = { kind: 'answer', method: 'GET' };

export const SERVER_REFUSES = {
    kind: 'answer',
    method: 'PUT',
    reply: { status: 422, json: { code: 'invalid', message: 'Choose today or an earlier day.' } },
};
