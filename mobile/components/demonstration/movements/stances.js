import { DUMBBELL, DUMBBELL_END } from '../drawing/equipment';
import { ANKLE_HEIGHT, flatFoot, hipAbove, hipBelow, swung } from '../drawing/skeleton';

// Her far limbs are set a little apart from the near ones, which would otherwise hide them.
const FAR_FOOT_AHEAD = 4;
const FAR_ARM_TURN = 4;

export const feetAt = x => [flatFoot(x), flatFoot(x + FAR_FOOT_AHEAD)];

export const bothArms = (upper, lower = upper, tip = lower) => [
    swung(upper, lower, tip),
    swung(upper + FAR_ARM_TURN, lower + FAR_ARM_TURN, tip),
];

export const pair = limb => [limb, limb];

export const gripping = arm => ({ ...arm, held: {} });

/** Palm facing in, so the dumbbell shows its length. */
export const withDumbbell = arm => ({ ...arm, held: { behind: DUMBBELL } });

/** Palm facing forwards or back, so the dumbbell shows its end. */
export const withDumbbellEnd = arm => ({ ...arm, held: { inFront: DUMBBELL_END } });

export const UPRIGHT = { thigh: 1, shin: -3, lean: 0 };

export const standing = ({ thigh, shin, lean }) => ({
    hip: hipAbove([0, ANKLE_HEIGHT], thigh, shin),
    lean,
    legs: feetAt(0),
});

/** On her back, head on the ground, with her hips lifted by `bridge` degrees. */
export const lying = ({ ground = 0, bridge = 0 } = {}) => {
    const lean = -92.5 - bridge;
    return { hip: hipBelow([-47, ground + 10], lean), lean, nod: 3 + bridge * 1.2 };
};
