import { sortBy } from './lists.js';

/** Each message once, newest first. A late copy of a message never takes its read tick away. */
export const mergeMessages = (...lists) => {
    const byId = new Map();
    for (const message of lists.flat()) {
        const known = byId.get(message.id);
        if (!known || (message.readAt && !known.readAt)) {
            byId.set(message.id, message);
        }
    }
    return sortBy(byId.values(), message => message.sentAt).reverse();
};

const justBefore = instant => new Date(Date.parse(instant) - 1).toISOString();

/**
 * The `since` that brings a thread up to date. Only a fetch moves `fetchedUpTo`: a message that came over
 * the socket says nothing of those before it. Unread messages are asked for again, for their ticks.
 */
export const catchUpSince = ({ messages, fetchedUpTo }) =>
    messages
        .filter(message => !message.readAt)
        .map(message => justBefore(message.sentAt))
        .reduce((earliest, instant) => (instant < earliest ? instant : earliest), fetchedUpTo);
