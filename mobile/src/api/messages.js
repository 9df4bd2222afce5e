import { fetchPage } from './records';

export const fetchThreads = async http => (await http.get('/me/threads')).items;

export const fetchMessages = (http, threadId, { cursor, ...params }) =>
    fetchPage(http, { clientId: threadId, resource: 'messages', params }, cursor);
