// `shelf` is 'exercises' or 'plans'.

export const fetchShelf = async (http, shelf) => (await http.get(`/coach/${shelf}`)).items;

export const putOnShelf = (http, shelf, { id, ...fields }) => http.put(`/coach/${shelf}/${id}`, fields);

export const deleteFromShelf = (http, shelf, id) => http.delete(`/coach/${shelf}/${id}`);
