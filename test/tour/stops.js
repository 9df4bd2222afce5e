/**
 * The words that the tour is written in. A stop names what is on show once its steps are done. A step
 * that is a string or a pattern taps the first button of that name.
 */
export const screen = (name, route, ...steps) => ({ name, route, steps: steps.flat() });

export const sheet = (name, title, ...steps) => ({ name, title, steps: steps.flat() });

export const tab = name => ({ kind: 'tap', role: 'tab', name: new RegExp(`^${name}`) });

export const choose = name => ({ kind: 'tap', role: 'radio', name });

export const tick = name => ({ kind: 'tap', role: 'checkbox', name });

export const type = (label, text) => ({ kind: 'type', label, text });

export const takePhoto = name => ({ kind: 'takePhoto', name });

export const openLink = path => ({ kind: 'openLink', path });

export const TYPE_MAILED_CODE = { kind: 'typeMailedCode' };

export const LOSE_SIGNAL = { kind: 'loseSignal' };
