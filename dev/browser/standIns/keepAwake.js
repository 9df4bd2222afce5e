let wakeLock;

const keepAwake = {
    activate: () => {
        // A browser refuses a tab that is hidden.
        wakeLock = navigator.wakeLock.request().catch(() => null);
    },
    deactivate: () => wakeLock?.then(lock => lock?.release()),
};

export default keepAwake;
