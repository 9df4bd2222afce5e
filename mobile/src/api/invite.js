export const fetchInvite = http => http.get('/coach/invite');

export const renewInvite = http => http.post('/coach/invite');
