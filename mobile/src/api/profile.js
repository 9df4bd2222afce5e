import moment from 'moment-timezone';

/** Reading the profile also tells the server where she is, since it judges "today" in her zone. */
export const fetchProfile = http =>
    http
        .patch('/me', { timeZone: moment.tz.guess(true) })
        .catch(error => (error.isRefusal ? http.get('/me') : Promise.reject(error)));
