import { recordsPath } from './records';

export const putAssignment = (http, { id, clientId, ...fields }) =>
    http.put(`${recordsPath(clientId, 'assignments')}/${id}`, fields);
