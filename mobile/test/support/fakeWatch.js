/** `send(…events)` is the watch speaking. `waiting` holds what the phone has not confirmed. */
export const fakeWatch = () => {
    const waiting = new Map();
    const listeners = new Set();
    let count = 0;

    const watch = {
        face: null,
        waiting,
        send: (...events) => {
            events.forEach(event => waiting.set(`key-${++count}`, JSON.stringify(event)));
            listeners.forEach(listener => listener());
        },

        show: async text => {
            watch.face = JSON.parse(text);
        },
        read: async () => Object.fromEntries(waiting),
        confirm: async keys => keys.forEach(key => waiting.delete(key)),
        onEvent: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
    return watch;
};
