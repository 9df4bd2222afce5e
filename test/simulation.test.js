import { testServer } from '../backend/test/support/testServer.js';
import { FAULTS } from './support/faultyGateway.js';
import { simulate } from './support/simulation.js';

const server = testServer();

test(
    'of 300 writes made through every kind of fault, none is lost, doubled or under the wrong account',
    { timeout: 180_000 },
    async () => {
        const { faults, counts } = await simulate({ server, seed: 1, writes: 300 });

        expect(faults).toEqual([]);
        expect(counts.writes).toBe(300);
        expect(Object.keys(counts)).toEqual(
            expect.arrayContaining([
                ...FAULTS,
                ...['refreshReplyLost', 'expiry', 'restart', 'toldNotSaved', 'signInEnded', 'signOut'],
            ]),
        );
    },
);
