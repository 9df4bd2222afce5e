export const PASSWORD = 'ripe-plums';

export const LOGINS = {
    client: {
        displayName: 'Helen Marsh',
        email: 'helen@damson.example',
        about: 'Client, six weeks into a plan',
    },
    coach: { displayName: 'Joanna Clarke', email: 'joanna@damson.example', about: 'Her coach' },
    newcomer: { displayName: 'Lena Sandberg', email: 'lena@damson.example', about: 'Client, joined today' },
};
