// What lies between the phone and the watch: this origin's localStorage, which every tab and frame shares.

const FACE = 'watch/face';
const EVENT = 'watch/event/';

const onStored = prefix => listener => {
    const hear = ({ key, newValue }) => key?.startsWith(prefix) && newValue && listener();
    addEventListener('storage', hear);
    return () => removeEventListener('storage', hear);
};

export const phoneEnd = {
    show: async text => localStorage.setItem(FACE, text),
    read: async () =>
        Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.startsWith(EVENT))),
    confirm: async keys => keys.forEach(key => localStorage.removeItem(key)),
    onEvent: onStored(EVENT),
};

export const watchEnd = {
    send: event => localStorage.setItem(EVENT + event.id, JSON.stringify(event)),
    readFace: () => JSON.parse(localStorage.getItem(FACE)),
    onFace: onStored(FACE),
};
