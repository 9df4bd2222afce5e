import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { TODAY } from './testServer.js';

// Nonsense must be refused. An odd value may be taken or refused, and must only break nothing.

const WRONG_TYPES = { string: 'text', number: 7, boolean: true, array: [[]], object: { toString: 1 } };

const BAD_DAYS = ['2027-02-30', '0000-01-01', '9999-12-31'];
const ODD_DAYS = ['1900-01-01', '2199-12-31'];

const TEXTS = {
    uuid: {
        example: randomUUID(),
        nonsense: ["1' or '1'='1"],
        odd: [randomUUID().toUpperCase(), '00000000-0000-0000-0000-000000000000'],
    },
    date: { example: TODAY, nonsense: [...BAD_DAYS, 'infinity'], odd: ODD_DAYS },
    'date-time': {
        example: `${TODAY}T07:00:00Z`,
        nonsense: [...BAD_DAYS.map(day => `${day}T07:00:00Z`), `${TODAY}T25:00:00Z`, 'now'],
        odd: [`${ODD_DAYS[0]}T00:00:00+23:59`, `${ODD_DAYS[1]}T23:59:59.999999999-23:59`],
    },
    email: { example: 'nobody@damson.example', nonsense: ['a@damson.example\r\nBcc: b@damson.example'] },
    plain: { example: '123456', odd: [' ', '__proto__', '\'";-- <b>{a,b}\\%$1 🏋️‍♀️'] },
};

const textsOf = ({ format }) => ({ nonsense: [], odd: [], ...(TEXTS[format] ?? TEXTS.plain) });

/** Of a union, the branch that `good` belongs to. */
const narrow = (schema, good) => {
    const branches = (schema.anyOf ?? schema.oneOf)?.filter(branch => branch.type !== 'null');
    const isHers = ({ properties = {} }) =>
        Object.entries(properties).every(([key, field]) => !field.const || field.const === good?.[key]);
    return branches
        ? narrow(branches.find(isHers) ?? branches[0], good)
        : { ...schema, kind: [schema.type].flat()[0]?.replace('integer', 'number') };
};

const exampleOf = declared => {
    const schema = narrow(declared);
    const examples = {
        string: () =>
            schema.const ?? schema.enum?.[0] ?? textsOf(schema).example.padEnd(schema.minLength, 'x'),
        number: () => schema.minimum ?? 1,
        boolean: () => true,
        array: () => [exampleOf(schema.items)],
        object: () =>
            Object.fromEntries((schema.required ?? []).map(key => [key, exampleOf(schema.properties[key])])),
    };
    return examples[schema.kind]?.();
};

const VALUES = {
    string: schema => ({
        nonsense: [
            ...textsOf(schema).nonsense,
            'a\0b',
            'a\ud83d',
            'x'.repeat((schema.maxLength ?? 5000) + 1),
        ],
        odd: schema.enum ?? [...textsOf(schema).odd, '', 'ß'.repeat(schema.maxLength ?? 1)],
    }),
    number: ({ type, minimum = 0, maximum = 1e6 }) => ({
        nonsense: [minimum - 1, maximum + 1, -1e15, 1e308, ...(type === 'integer' ? [minimum + 0.5] : [])],
        odd: [minimum, maximum, Number.MIN_VALUE],
    }),
    boolean: () => ({ nonsense: [], odd: [true, false] }),
    array: ({ maxItems }, [item]) => ({
        nonsense: [Array((maxItems ?? 3000) + 1).fill(item)],
        odd: [[], [item, item], Array(maxItems ?? 3).fill(item)],
    }),
    object: (schema, good) => ({
        nonsense: [],
        odd: [{}, { ...good, clientId: randomUUID(), createdAt: 'never', constructor: 1 }],
    }),
};

const variantsAt = (path, declared, given) => {
    const schema = narrow(declared, given);
    if (!schema.kind) {
        return [];
    }
    const good = given ?? exampleOf(schema);
    const { nonsense, odd } = VALUES[schema.kind](schema, good);
    const mistyped = Object.entries(WRONG_TYPES).flatMap(([kind, value]) =>
        kind === schema.kind ? [] : [value],
    );

    const inner = schema.kind === 'array' ? { 0: schema.items } : (schema.properties ?? {});
    const replace = (key, value) => (schema.kind === 'array' ? [value] : { ...good, [key]: value });

    return [
        ...nonsense.map(value => ({ path, leaf: value, value, isNonsense: true })),
        ...mistyped.map(value => ({ path, leaf: value, value, isNonsense: true, isMistyped: true })),
        ...[...odd, null, undefined].map(value => ({ path, leaf: value, value })),
        ...Object.entries(inner).flatMap(([key, field]) =>
            variantsAt([...path, key], field, good[key]).map(variant => ({
                ...variant,
                value: replace(key, variant.value),
            })),
        ),
    ];
};

/** Copies of `good` that each differ in one place: `{ value, path, leaf, isNonsense, isMistyped }`. */
export const variantsOf = (zodSchema, good) =>
    variantsAt([], z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' }), good);
