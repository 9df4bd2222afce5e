import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import { eventually, startNode } from '../backend/test/support/chat.js';
import { testServer, TODAY } from '../backend/test/support/testServer.js';
import { chattingPhone } from './support/chattingPhone.js';
import { bringToFront } from './support/headlessPhone.js';
import { patchyNetwork } from './support/patchyNetwork.js';

const server = testServer({ LOG_LEVEL: 'silent' });

const isAcknowledgement = text => /43\d+\[\{"id"/.test(text);

const phonesOnTwoNodes = async () => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const thread = { id: client.id, coachId: coach.id };

    const phoneOf = async (person, node) => {
        const network = await patchyNetwork(node.url);
        const phone = chattingPhone(network.url, person, thread, { retryDelay: () => 5 });
        await phone.launch();
        onTestFinished(network.close);
        onTestFinished(phone.kill);
        return { ...phone, network };
    };

    return {
        helen: await phoneOf(client, server),
        joanna: await phoneOf(coach, await startNode(server)),
        stored: async () =>
            (await client.get(`${client.path}/messages`)).items.map(({ body }) => body).reverse(),
    };
};

const expectToShow = (phones, bodies) =>
    eventually(async () => {
        for (const phone of phones) {
            expect(phone.unsent()).toEqual([]);
            expect(await phone.transcript()).toEqual(bodies);
        }
    });

test(
    '500 messages cross two nodes once each and in one order, through drops and lost acknowledgements',
    { timeout: 180_000 },
    async () => {
        const { helen, joanna, stored } = await phonesOnTwoNodes();
        const phones = [helen, joanna];
        const script = fc
            .sample(fc.noBias(fc.record({ sender: fc.nat(1), fate: fc.nat(24) })), { seed: 6, numRuns: 500 })
            .map((line, index) => ({ ...line, body: `#${index}#` }));

        // A fate of 0 or 1 cuts that phone off just as word of the message is reaching it.
        phones.forEach(({ network }, side) => {
            const doomed = new Set(script.filter(line => line.fate === side).map(line => line.body));
            network.cutsAt = text => {
                const isCut = (text.match(/#\d+#/g) ?? []).some(body => doomed.delete(body));
                if (isCut) {
                    // Spares the test the second that a socket waits before it reconnects.
                    setTimeout(bringToFront, 30);
                }
                return isCut;
            };
        });

        for (const { sender, body } of script) {
            await phones[sender].write(body);
        }
        await vi.waitUntil(() => phones.every(phone => phone.unsent().length === 0), { timeout: 140_000 });

        const order = await stored();
        await expectToShow(phones, order);
        expect(order).toHaveLength(500);
        phones.forEach(({ network }, side) => {
            const written = script.filter(line => line.sender === side).map(line => line.body);
            expect(order.filter(body => written.includes(body))).toEqual(written);
            expect(network.cuts).toBeGreaterThan(5);
        });
    },
);

test('a message is sent once, unaided, when the app is killed before its acknowledgement', async () => {
    const { helen, joanna, stored } = await phonesOnTwoNodes();
    helen.network.cutsAt = isAcknowledgement;
    await helen.write('Done!');
    await eventually(() => expect(helen.network.cuts).toBeGreaterThan(0));
    helen.kill();
    expect(helen.unsent()).toHaveLength(1);

    helen.network.cutsAt = () => false;
    await helen.launch();

    await expectToShow([helen, joanna], ['Done!']);
    expect(await stored()).toEqual(['Done!']);
});

test('a conversation carries on when both tokens expire in the middle of it', async () => {
    const { helen, joanna } = await phonesOnTwoNodes();
    await helen.write('Before');
    await expectToShow([helen, joanna], ['Before']);

    server.setClock(`${TODAY}T12:20:00Z`);
    await joanna.write('After');
    await expectToShow([helen, joanna], ['Before', 'After']);
    await helen.write('Still here');

    await expectToShow([helen, joanna], ['Before', 'After', 'Still here']);
});

test('a message that the server keeps failing to store ends as failed, and the next one goes', async () => {
    const { helen, stored } = await phonesOnTwoNodes();
    await server.app.db.execute(sql`alter table messages add check (body <> 'Unstorable')`);

    await helen.write('Unstorable');
    await helen.write('Next');

    await eventually(() => expect(helen.unsent()).toMatchObject([{ refusal: { code: 'server_fault' } }]));
    expect(await stored()).toEqual(['Next']);
});

test('a message fails only once it has been refused three times', async () => {
    const { helen } = await phonesOnTwoNodes();
    let refusals = 0;
    helen.network.cutsAt = text => {
        refusals += Number(text.includes('Write a message'));
        return false;
    };

    await helen.write(' ');

    await eventually(() => expect(helen.unsent()).toMatchObject([{ refusal: { status: 400 } }]));
    expect(refusals).toBe(3);
});

test('a message that she missed still shows, unaided, when the fetch that should bring it fails', async () => {
    const { helen, joanna } = await phonesOnTwoNodes();
    await helen.write('Before');
    await expectToShow([helen, joanna], ['Before']);
    helen.kill();
    await joanna.write('Missed');
    await expectToShow([joanna], ['Before', 'Missed']);

    await server.app.db.execute(sql`alter table messages rename to away`);
    await helen.launch();
    const { queryClient } = helen.account().cache;
    await vi.waitUntil(
        () =>
            queryClient
                .getQueryCache()
                .getAll()
                .some(query => query.state.error),
        30_000,
    );
    await server.app.db.execute(sql`alter table away rename to messages`);

    await expectToShow([helen], ['Before', 'Missed']);
});
