import { sortBy } from './lists.js';

const LIGHTLY_ACTIVE = 1.375;
const FAT_LOSS_SHARE = 0.85;
const LOWEST_SUGGESTED_KCAL = 1200;
const PROTEIN_G_PER_KG = 1.4;
const FAT_SHARE = 0.3;

const KCAL_PER_G = { proteinG: 4, carbsG: 4, fatG: 9 };

// A target that is still on its way has no `createdAt`, and is the newest.
const UNSENT = '9999';

/** For someone who may see the client's records: her coach sets it, or she does while she has none. */
export const maySetTarget = (user, clientId) => user.id !== clientId || !user.coachId;

export const targetOn = (targets, day) =>
    sortBy(
        targets.filter(target => target.startDate <= day),
        target => target.startDate,
        target => target.createdAt ?? UNSENT,
    ).at(-1) ?? null;

export const energyOf = macros =>
    Object.entries(KCAL_PER_G).reduce((kcal, [macro, perGram]) => kcal + (macros[macro] ?? 0) * perGram, 0);

/** A place to start, from the Mifflin-St Jeor equation for women. */
export const suggestTarget = ({ weightKg, heightCm, age, goal }) => {
    const atRest = 10 * weightKg + 6.25 * heightCm - 5 * age - 161;
    const needed = atRest * LIGHTLY_ACTIVE * (goal === 'fat_loss' ? FAT_LOSS_SHARE : 1);
    const kcal = Math.max(Math.round(needed), LOWEST_SUGGESTED_KCAL);
    const proteinG = Math.round(PROTEIN_G_PER_KG * weightKg);
    const fatG = Math.round((kcal * FAT_SHARE) / KCAL_PER_G.fatG);
    const carbsG = Math.max(Math.round((kcal - energyOf({ proteinG, fatG })) / KCAL_PER_G.carbsG), 0);

    return { kcal, proteinG, carbsG, fatG };
};
