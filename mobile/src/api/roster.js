export const fetchRoster = async http => (await http.get('/coach/clients')).items;
