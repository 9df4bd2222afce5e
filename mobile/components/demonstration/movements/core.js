import { mat } from '../drawing/equipment';
import { along } from '../drawing/geometry';
import { ARM, hipBelow, onToes, swung } from '../drawing/skeleton';
import { gripping, lying, pair } from './stances';

/** One arm reaches with the opposite leg, and then the other two. `arm` and `leg` take a share from 0 to 1. */
const alternating = ({ trunk, arm, leg }) => ({
    poses: [
        { first: 1, second: 0 },
        { first: 0, second: 0 },
        { first: 0, second: 1 },
    ],
    thumbnailPose: 0,
    stepPoses: [1, 0],
    body: ({ first, second }) => ({
        ...trunk,
        arms: [arm(second), arm(first)],
        legs: [leg(first), leg(second)],
    }),
});

const PLANK_ELBOW = [0, 3.8];

export default {
    dead_bug: {
        ...alternating({
            trunk: lying(),
            arm: reach => swung(180 + 78 * reach),
            leg: reach => swung(176 - 74 * reach, 90 + 8 * reach, 75),
        }),
        room: mat(-100, 84),
    },
    bird_dog: {
        ...alternating({
            trunk: { hip: [0, 46.6], lean: 80.3, nod: 4 },
            arm: reach => swung(96 * reach, 96 * reach, 90),
            leg: reach => swung(-90 * reach, -92, -165 + 55 * reach),
        }),
        room: mat(-76, 92),
    },
    plank: {
        poses: [
            { arm: 8, lean: 78 },
            { arm: 0, lean: 83 },
            { arm: 0, lean: 84 },
        ],
        body: ({ arm, lean }) => ({
            hip: hipBelow(along(PLANK_ELBOW, arm, -ARM.upper), lean),
            lean,
            legs: pair(onToes(-130, 74)),
            arms: pair(gripping(swung(arm, 90))),
        }),
        room: mat(-140, 44),
    },
};
