import fc from 'fast-check';

import { inviteCode, mailedCode } from '../src/schemas/accounts.js';
import { heightAsText, typedBirthYearIn, typedHeightIn } from '../src/schemas/profileForms.js';

const issueOf = (schema, value) => schema.safeParse(value).error?.issues[0];

test('a height in feet and inches comes back as it was typed', () => {
    fc.assert(
        fc.property(fc.integer({ min: 4, max: 7 }), fc.integer({ min: 0, max: 1199 }), (feet, hundredths) => {
            const typed = { feet: String(feet), inches: String(hundredths / 100) };
            expect(heightAsText(typedHeightIn('imperial').parse(typed))).toMatchObject(typed);
        }),
        {
            seed: 1,
            numRuns: 500,
            examples: [
                [5, 0],
                [6, 0],
            ],
        },
    );
});

test('any stored height is shown as text that the form accepts, in either units', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 10_000, max: 25_000 }),
            fc.constantFrom('metric', 'imperial'),
            (hundredths, units) => {
                const cm = hundredths / 100;
                expect(Math.abs(typedHeightIn(units).parse(heightAsText(cm)) - cm)).toBeLessThan(0.13);
            },
        ),
        {
            seed: 2,
            numRuns: 500,
            examples: [
                [10_000, 'imperial'],
                [18_285, 'imperial'],
                [25_000, 'imperial'],
            ],
        },
    );
});

test('blank inches count as none, and a comma as a point', () => {
    expect(typedHeightIn('imperial').parse({ feet: '5', inches: '' })).toBeCloseTo(152.4, 2);
    expect(typedHeightIn('imperial').parse({ feet: ' 5', inches: '5,5' })).toBeCloseTo(166.37, 2);
});

test.each([
    ['imperial', { feet: '5.6', inches: '' }, 'feet', 'Enter a whole number from 3 to 8.'],
    ['imperial', { feet: '5', inches: '66' }, 'inches', 'Enter a number from 0 to 11.9.'],
    ['imperial', { feet: '8', inches: '6' }, 'feet', 'Enter a height from 3 ft 4 in to 8 ft 2 in.'],
    ['metric', { cm: '1.66' }, 'cm', 'Enter a number from 100 to 250 cm.'],
])('the %s height %j is refused beside %s', (units, typed, field, message) => {
    expect(issueOf(typedHeightIn(units), typed)).toMatchObject({ path: [field], message });
});

test.each(['74', '', '2012', '1974.5', 'May 1974'])('the birth year %j is refused with its range', text => {
    expect(issueOf(typedBirthYearIn(2027), text).message).toBe('Enter a year from 1900 to 2011.');
});

test.each(['042917', ' 042 917\n', '042-917', '０４２９１７', '\u202a042917\u202c'])(
    'the mailed code %j is 042917',
    text => {
        expect(mailedCode.parse(text)).toBe('042917');
    },
);

test.each(['k7mp 2xqa', 'K7MP–2XQA', ' k7mp\u00a02xqa\u200b'])('the invite code %j is K7MP2XQA', text => {
    expect(inviteCode.parse(text)).toBe('K7MP2XQA');
});
