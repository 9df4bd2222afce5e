import { LOGINS } from '../../logins.js';

const CLIENTS = {
    helen: {
        ...LOGINS.client,
        joinedDaysAgo: 100,
        units: 'imperial',
        healthNote:
            'Left knee grumbles on deep lunges. At home: dumbbells from 5 to 30 lb, a bench and a band.',
    },
    amara: {
        displayName: 'Amara Okafor',
        joinedDaysAgo: 60,
        birthYear: 1979,
        goal: 'muscle',
        healthNote: 'Frozen right shoulder two years ago. Trains at a gym.',
    },
    ruth: { displayName: 'Ruth Bellamy', joinedDaysAgo: 45, birthYear: 1966, heightCm: 161 },
    priya: { displayName: 'Priya Nair', joinedDaysAgo: 80, birthYear: 1981, heightCm: 159, goal: 'tone' },
    carol: {
        displayName: 'Carol Whitfield',
        joinedDaysAgo: 30,
        birthYear: 1963,
        heightCm: 171,
        goal: 'muscle',
    },
    lena: { ...LOGINS.newcomer, joinedDaysAgo: 0, birthYear: 1977, heightCm: 174, goal: 'tone' },
};

export default async ({ newCoach, newClient, timeZone, daysAgo, travelTo }) => {
    travelTo(daysAgo(120));
    const coach = await newCoach({ ...LOGINS.coach, timeZone });

    const clients = {};
    for (const [name, { joinedDaysAgo, ...profile }] of Object.entries(CLIENTS)) {
        travelTo(daysAgo(joinedDaysAgo));
        clients[name] = await newClient({ email: `${name}@damson.example`, ...profile, timeZone, coach });
    }
    return { coach, clients };
};
