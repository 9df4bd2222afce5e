export const isServerUp = http =>
    http.get('/health').then(
        () => true,
        () => false,
    );
