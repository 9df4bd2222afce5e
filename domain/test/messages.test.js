import fc from 'fast-check';

import { catchUpSince, mergeMessages } from '../src/messages.js';

const at = second => new Date(Date.UTC(2027, 0, 11, 12, 0, second)).toISOString();
const message = (second, isRead) => ({
    id: `m${second}`,
    sentAt: at(second),
    readAt: isRead ? at(59) : null,
});

test('however copies of messages arrive, each is kept once, in order, and no tick is lost', () => {
    const copies = fc.array(fc.tuple(fc.nat(12), fc.boolean()).map(pair => message(...pair)));

    fc.assert(
        fc.property(copies, copies, (first, second) => {
            const all = [...first, ...second];
            const merged = mergeMessages(first, second);

            expect(merged).toEqual(mergeMessages(second, first));
            expect(merged.map(kept => kept.sentAt)).toEqual(
                [...new Set(all.map(copy => copy.sentAt))].sort().reverse(),
            );
            expect(merged).toEqual(expect.arrayContaining(all.filter(copy => copy.readAt)));
        }),
        { seed: 6 },
    );
});

test('catching up starts from the last fetch, not from her own later message', () => {
    expect(catchUpSince({ messages: [message(9, false), message(2, true)], fetchedUpTo: at(2) })).toBe(at(2));
});

test('catching up reaches back to the oldest message without a tick', () => {
    const messages = [message(3, true), message(2, false), message(1, true)];

    expect(catchUpSince({ messages, fetchedUpTo: at(3) })).toBe('2027-01-11T12:00:01.999Z');
});
