/** The `onOpen` of a local PushService. `tap(data)` waits for a handler if there is none yet. */
export const createTaps = () => {
    let handler = null;
    let waiting = null;

    const deliver = () => {
        if (handler && waiting) {
            handler(waiting);
            waiting = null;
        }
    };

    return {
        tap: data => {
            waiting = data;
            deliver();
        },
        onOpen: listener => {
            handler = listener;
            deliver();
            return () => {
                handler = null;
            };
        },
    };
};
