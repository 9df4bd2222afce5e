/** A value outside React, in the shape that `useSyncExternalStore` takes. */
export const observable = initial => {
    let value = initial;
    const listeners = new Set();

    return {
        get: () => value,
        set: next => {
            value = next;
            listeners.forEach(listener => listener());
        },
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
};
