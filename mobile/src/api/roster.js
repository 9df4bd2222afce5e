export const fetchRoster = async http => (await http.get('/coach/clients')).items;

export const removeClient = (http, clientId) => http.delete(`/coach/clients/${clientId}`);
