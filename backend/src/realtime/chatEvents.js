import { messageInput, readInput, typingInput } from '@damson/domain/schemas/messages';

import { markRead, storeMessage } from '../services/messages.js';
import { otherPersonIn, requireThread } from '../services/threads.js';
import { roomsOfUsers } from './rooms.js';

const send = async (app, { user, signInId, socket }, input) => {
    const { message, isReplay } = await storeMessage(app, user, input);
    const { threadId: clientId, coachId } = message;
    if (isReplay) {
        // The node that stored it may have stopped before telling anyone.
        app.events.emit('recordsChanged', { clientId, coachId, resource: 'messages', signInId });
    } else {
        socket.to(roomsOfUsers(clientId, coachId)).emit('message:new', message);
    }
    return message;
};

const type = async (app, { user, socket }, { threadId, isTyping = true }) => {
    const thread = await requireThread(app, user, threadId);
    const typing = { threadId, userId: user.id, isTyping };
    socket.to(roomsOfUsers(otherPersonIn(thread, user))).emit('typing', typing);
    return typing;
};

const read = async (app, { user, socket }, { threadId, ids }) => {
    const thread = await requireThread(app, user, threadId);
    const receipt = await markRead(app, user, thread, ids);
    if (receipt.ids.length > 0) {
        socket.to(roomsOfUsers(thread.id, thread.coachId)).emit('read', receipt);
    }
    return receipt;
};

export const chatEvents = {
    'message:send': { input: messageInput, handle: send },
    typing: { input: typingInput, handle: type },
    read: { input: readInput, handle: read },
};
