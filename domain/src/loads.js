import { clamp, roundTo } from './numbers.js';
import { LOAD, REPS } from './schemas/workoutItems.js';
import { fromMetric, toMetric } from './units.js';

// The weights that a rack holds, as [up to, step]: light ones come closer together.
const RACKS = {
    metric: [
        [10, 1],
        [Infinity, 2.5],
    ],
    imperial: [
        [5, 1],
        [20, 2.5],
        [Infinity, 5],
    ],
};

const GENTLE_RISE = 1.1 + 1e-9;
const MOST_EXTRA_REPS = 5;

/** The next weight on the rack, up (1) or down (-1). */
export const stepLoad = (weightKg, direction, units) => {
    const shown = roundTo(fromMetric(weightKg, 'mass', units), 2);
    const [, step] = RACKS[units].find(([upTo]) => (direction > 0 ? shown < upTo : shown <= upTo));
    const notch = direction > 0 ? Math.floor(shown / step) + 1 : Math.ceil(shown / step) - 1;
    const heaviest = Math.floor(fromMetric(LOAD.max, 'mass', units) / step);
    return toMetric(clamp(notch, 0, heaviest) * step, 'mass', units);
};

/** A weight written in the other units, such as 8 kg for 17.64 lb, becomes the nearest on her rack. */
export const nearestLoad = (weightKg, units) => {
    const shown = fromMetric(weightKg, 'mass', units);
    if (Math.abs(shown - roundTo(shown, 2)) < 1e-9) {
        return weightKg;
    }
    const heavier = stepLoad(weightKg, 1, units);
    const lighter = stepLoad(heavier, -1, units);
    return weightKg - lighter <= heavier - weightKg ? lighter : heavier;
};

/** Double her last weight, or under half of it, may be a slip of the thumb. */
export const isUnlikelyLoad = (weightKg, lastKg) =>
    weightKg > 0 && lastKg > 0 && (weightKg >= lastKg * 2 || weightKg < lastKg / 2);

/** A `{ weightKg, reps }` to try, once she has beaten the target `reps` on every set. Otherwise null. */
export const gentleNextStep = ({ reps }, lastTime, units) => {
    if (!reps || !lastTime || lastTime.painSince) {
        return null;
    }
    const { item, sets } = lastTime;
    const fewest = Math.min(...sets.map(set => set.reps ?? 0));
    if (sets.length < (item?.sets ?? 1) || fewest <= Math.max(reps, item?.reps ?? 0)) {
        return null;
    }

    const weightKg = Math.min(...sets.map(set => set.weightKg ?? 0)) || null;
    const oneMoreRep =
        fewest < Math.min(reps + MOST_EXTRA_REPS, REPS.max) ? { weightKg, reps: fewest + 1 } : null;
    if (!weightKg) {
        return oneMoreRep;
    }
    const heavier = { weightKg: stepLoad(weightKg, 1, units), reps };
    return heavier.weightKg <= weightKg * GENTLE_RISE ? heavier : (oneMoreRep ?? heavier);
};
