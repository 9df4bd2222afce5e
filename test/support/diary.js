import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { addDays } from '@damson/domain/dates';
import { entryIdOf } from '@damson/domain/habits';
import { mediaPathOf } from '@damson/domain/media';

export const KINDS = ['weigh', 'eat', 'train', 'tick', 'chat', 'photograph', 'correct', 'remove'];

const RESOURCES = ['measurements', 'meals', 'workout-logs', 'habits', 'photos', 'messages'];

const CORRECTIONS = {
    measurements: number => ({ value: 50 + (number % 500) / 10 }),
    meals: number => ({ kcal: number % 900 }),
    'workout-logs': number => ({ note: `Correction ${number}` }),
    habits: number => ({ title: `Habit ${number}` }),
    photos: number => ({ onlyMe: number % 2 === 0 }),
};

const readAll = async (person, list, query = {}) => {
    const { items, next } = await person.get(`${person.path}/${list}?${new URLSearchParams(query)}`);
    return next ? [...items, ...(await readAll(person, list, { ...query, cursor: next }))] : items;
};

/**
 * What a coached client has been told is saved. `write(account, kind, number)` does one of `KINDS` on a
 * phone, and `audit()` lists each way in which the server differs. Nothing is dated after `today`.
 */
export const diaryOf = (client, { exerciseId, today }) => {
    const told = new Map();
    let photoCount = 0;

    const submit = async (account, write) => {
        const { resource, recordId, action, fields } = write;
        const path = `${client.path}/${resource}/${recordId}`;
        await account.outbox.add({ clientId: client.id, path, ...write });

        if (action === 'delete') {
            told.forEach((record, id) => [id, record.fields.habitId].includes(recordId) && told.delete(id));
        } else {
            told.set(recordId, { resource, recordId, fields: { ...told.get(recordId)?.fields, ...fields } });
        }
    };

    // A recent one, since that is the likeliest to be still waiting or under way.
    const recent = (isWanted, number) => {
        const records = [...told.values()].filter(({ resource }) => isWanted(resource)).slice(-4);
        return records[number % records.length];
    };

    const put = (resource, fields, more) => ({
        resource,
        recordId: randomUUID(),
        action: 'put',
        fields,
        ...more,
    });

    const compose = {
        weigh: ({ number, date }) => put('measurements', { site: 'weight', date, value: 60 + (number % 30) }),

        eat: ({ number, date }) => put('meals', { date, slot: 'lunch', name: `Meal ${number}`, kcal: 400 }),

        train: ({ number, date }) =>
            put('workout-logs', {
                startedAt: `${date}T07:00:00.000Z`,
                endedAt: `${date}T07:40:00.000Z`,
                sets: [1, 2, 3].map(setNo => ({ exerciseId, setNo, weightKg: number % 80, reps: 8 })),
            }),

        tick: ({ number, date }) => {
            const habitId = recent(resource => resource === 'habits', number)?.recordId;
            if (!habitId || number % 10 === 0) {
                return put('habits', { title: 'Water', kind: 'count', targetCount: 6, days: [1, 3, 5] });
            }
            const path = `${client.path}/habits/${habitId}/entries/${date}`;
            const fields = { habitId, date, value: number % 9 };
            return put('habit-entries', fields, { recordId: entryIdOf(habitId, date), path });
        },

        chat: ({ number }) => put('messages', { threadId: client.id, body: `Message ${number}` }),

        photograph: async ({ account }) => {
            const path = mediaPathOf(randomUUID());
            await account.images.keep({ uri: 'file:///camera' }, path);
            const fields = { date: addDays(today, -++photoCount), view: 'front', path };
            return put('photos', fields, { file: { path, purpose: 'progress', field: 'path' } });
        },

        correct: moment => {
            const record = recent(resource => CORRECTIONS[resource], moment.number);
            if (!record) {
                return compose.weigh(moment);
            }
            const changes = CORRECTIONS[record.resource](moment.number);
            return record.resource === 'photos'
                ? { ...record, action: 'patch', fields: changes }
                : { ...record, action: 'put', fields: { ...record.fields, ...changes } };
        },

        remove: moment => {
            const record = recent(resource => CORRECTIONS[resource], moment.number);
            return record ? { ...record, action: 'delete', fields: undefined } : compose.eat(moment);
        },
    };

    const storedRecords = async () => {
        const records = [];
        for (const resource of RESOURCES) {
            records.push(...(await readAll(client, resource)));
        }
        for (const habit of records.filter(record => record.schedules)) {
            records.push(...(await readAll(client, 'habit-entries', { habitId: habit.id })));
        }
        return records;
    };

    const hasImage = async ({ path }) =>
        (await fetch((await client.get(`${path}/link`)).url, { method: 'HEAD' })).ok;

    return {
        write: async (account, kind, number) => {
            const date = addDays(today, -1 - (number % 7));
            await submit(account, await compose[kind]({ account, number, date }));
        },

        audit: async () => {
            const stored = new Map((await storedRecords()).map(record => [record.id, record]));
            const faults = [...stored.values()].filter(({ id }) => !told.has(id)).map(extra => ({ extra }));
            for (const [id, { resource, fields }] of told) {
                const record = stored.get(id);
                const isWhole =
                    isDeepStrictEqual(record, { ...record, ...fields }) &&
                    (resource !== 'photos' || (await hasImage(record)));
                if (!isWhole) {
                    faults.push({ resource, told: fields, stored: record });
                }
            }
            return faults;
        },
    };
};
