import moment from 'moment-timezone';

import { localDay } from '../i18n/dates';
import ApiError from './ApiError';

export const saveProfile = (http, fields) => http.patch('/me', fields);

/** Reading the profile also tells the server where she is, since it judges "today" in her zone. */
export const fetchProfile = http =>
    saveProfile(http, { timeZone: moment.tz.guess(true) }).catch(error =>
        error.isRefusal ? http.get('/me') : Promise.reject(error),
    );

export const joinCoach = (http, input) => http.post('/me/coach', input);

export const leaveCoach = http => http.delete('/me/coach');

export const mailConfirmationCode = http => http.post('/me/email/code');

export const confirmAddress = (http, input) => http.post('/me/email/confirm', input);

export const changePassword = (http, input) => http.post('/me/password', input);

export const deleteAccount = http => http.delete('/me');

export const shareExport = async (http, { apiUrl, shareDownload }) => {
    // The download goes around `http`, so nothing would renew a token that had expired.
    await http.refresh();
    const status = await shareDownload({
        url: `${apiUrl}/me/export`,
        headers: { Authorization: `Bearer ${http.getTokens().accessToken}` },
        fileName: `damson-${localDay(Date.now())}.zip`,
        type: 'application/zip',
    });
    if (status !== 200) {
        throw status === 0 ? ApiError.unreachable() : new ApiError({ status, code: 'server_fault' });
    }
};
