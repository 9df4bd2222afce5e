import fc from 'fast-check';

import { smallJpeg } from '../../backend/test/support/images.js';
import { newExercise } from '../../backend/test/support/training.js';
import { PASSWORD } from '../../dev/logins.js';
import { diaryOf, KINDS } from './diary.js';
import { FAULTS, faultyGateway } from './faultyGateway.js';
import { bringToFront, headlessPhone } from './headlessPhone.js';
import { until } from './until.js';

const FAULTS_IN = 4;
const MISHAPS_IN = 12;
const MISHAPS = ['restart', 'expiry', 'socketCut', 'noSignal', 'fullDisk', 'signInEnded', 'signOut'];

const sometimes = (choices, oneIn) =>
    fc.nat(choices.length * oneIn - 1).map(position => choices[position] ?? null);

const anyStep = fc.record({
    kind: fc.constantFrom(...KINDS),
    number: fc.nat(1_000_000),
    mishap: sometimes(MISHAPS, MISHAPS_IN),
    backlog: fc.nat(6),
});

/**
 * Two clients take turns on one phone and make `writes` writes, while one request in four goes wrong. The
 * seed fixes what they do and the order of the faults; which request meets which fault depends on timing.
 * Gives `counts` of what happened, and `faults`: where the server differs from what they saved.
 */
export const simulate = async ({ server, seed, writes }) => {
    const draw = (arbitrary, numRuns) => fc.sample(fc.noBias(arbitrary), { seed, numRuns });
    const counts = {};
    const count = name => (counts[name] = (counts[name] ?? 0) + 1);

    const coach = await server.newCoach();
    const { id: exerciseId } = await newExercise(coach, 'Box squat');
    const today = server.app.now().toISOString().slice(0, 10);
    const people = [await server.newClient({ coach }), await server.newClient({ coach })];
    const diaries = new Map(people.map(person => [person, diaryOf(person, { exerciseId, today })]));

    const faults = draw(sometimes(FAULTS, FAULTS_IN), writes * 3);
    let writesUntilSignal = 0;
    const gateway = await faultyGateway(server.url, ({ url }) => {
        if (writesUntilSignal > 0) {
            return 'dropped';
        }
        const fault = faults[count('requests') % faults.length];
        if (url === '/auth/refresh' && count('refreshes') % 3 === 1) {
            count('refreshReplyLost');
            return 'replyLost';
        }
        count(fault ?? 'delivered');
        return fault;
    });

    const phone = headlessPhone(gateway.url, { image: await smallJpeg(), retryDelay: () => 2 });

    const signInAsNext = async () => {
        const [person] = people.reverse();
        const tokens = await server.stranger.post('/auth/login', { email: person.email, password: PASSWORD });
        await phone.signIn({ ...person, tokens });
    };

    const sendDownTo = async backlog => {
        writesUntilSignal = 0;
        await until(() => phone.unsent().length <= backlog, { seconds: 120 }).catch(() => {
            throw new Error(`Seed ${seed} is stuck on ${JSON.stringify(phone.account()?.outbox.get())}`);
        });
    };

    const write = async ({ kind, number }) => {
        await diaries.get(people[0]).write(phone.account(), kind, number);
        writesUntilSignal -= 1;
        count('writes');
    };

    const mishaps = {
        restart: async () => {
            phone.kill();
            // An app takes longer to start than the server takes over a request.
            await gateway.settled();
            await phone.launch();
        },
        expiry: () => server.setClock(server.app.now().getTime() + 16 * 60_000),
        socketCut: gateway.cutSockets,
        noSignal: ({ number }) => {
            writesUntilSignal = number % 20;
        },
        fullDisk: async step => {
            phone.hardware.failing.add('write').add('remove');
            await write(step).catch(() => count('toldNotSaved'));
            await gateway.settled();
            await server.stranger.get('/health');
            phone.hardware.failing.clear();
        },
        // As after a reset of her password: what she has not sent waits while the other uses the phone.
        signInEnded: async () => {
            const { http } = phone.account();
            writesUntilSignal = 0;
            await server.stranger.post('/auth/logout', http.getTokens());
            await until(() =>
                http.get('/me').then(
                    () => false,
                    () => !phone.account(),
                ),
            );
            await signInAsNext();
        },
        signOut: async () => {
            await sendDownTo(0);
            await phone.signOut();
            await signInAsNext();
        },
    };

    // Spares the run the seconds that a socket waits before it reconnects.
    const hurry = setInterval(bringToFront, 400);

    try {
        await phone.launch();
        await signInAsNext();
        for (const step of draw(anyStep, writes)) {
            await write(step);
            if (step.mishap) {
                count(step.mishap);
                await mishaps[step.mishap](step);
            }
            if (writesUntilSignal <= 0) {
                await sendDownTo(step.backlog);
            }
        }
        await mishaps.signOut();
        await sendDownTo(0);
        await gateway.settled();
    } finally {
        clearInterval(hurry);
        phone.kill();
        gateway.close();
    }

    const audits = await Promise.all([...diaries.values()].map(diary => diary.audit()));
    return { counts, faults: audits.flat() };
};
