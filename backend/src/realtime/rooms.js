// Rooms are people, not threads, so who hears an event is decided afresh each time that one is sent.

export const roomsOfUsers = (...userIds) => userIds.filter(Boolean).map(id => `user:${id}`);

export const roomOfSignIn = signInId => `sign-in:${signInId}`;
