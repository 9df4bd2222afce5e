import { along, cornerAngle, distance, heading, pointOn } from './geometry';

const TORSO_LENGTH = 47;
export const ANKLE_HEIGHT = 8;
export const WRIST_TO_GRIP = 6;

// Knees bend forwards and elbows backwards.
export const LEG = { upper: 41, lower: 39, bend: 1 };
export const ARM = { upper: 28, lower: 24, bend: -1 };

const HIP_TO_NECK = 49.5;
const ANKLE_TO_BALL = 12;

/** A free limb, by the angles of its two bones and of its hand or foot. */
export const swung = (upper, lower = upper, tip = lower) => ({ upper, lower, tip });

/** A limb whose wrist or ankle is at `target`, wherever the body goes. A hand with no `tip` follows the forearm. */
export const pinned = (target, tip) => ({ target, tip });

export const flatFoot = (x, ground = 0) => pinned([x, ground + ANKLE_HEIGHT], 0);

/** A foot whose ball stays on the floor at `x` while its heel lifts by `lift` degrees. */
export const onToes = (x, lift) => ({
    ...pinned(pointOn([x, 0], -lift, [-ANKLE_TO_BALL, ANKLE_HEIGHT]), -lift),
    toes: 0,
});

export const hipAbove = (ankle, thigh, shin) => along(along(ankle, shin, -LEG.lower), thigh, -LEG.upper);

export const hipBelow = (shoulder, lean) => along(shoulder, -lean, TORSO_LENGTH);

export const shoulderAbove = (hip, lean) => along(hip, -lean, -TORSO_LENGTH);

const anglesToReach = (root, target, bones) => {
    const opening = cornerAngle(bones.upper, distance(root, target), bones.lower);
    const upper = heading(root, target) + bones.bend * opening;
    return { upper, lower: heading(along(root, upper, bones.upper), target) };
};

const limbFrom = (root, bones, limb) => {
    const { upper, lower } = limb.target ? anglesToReach(root, limb.target, bones) : limb;
    const joint = along(root, upper, bones.upper);
    return {
        ...limb,
        upper,
        lower,
        tip: limb.tip ?? lower,
        root,
        joint,
        end: along(joint, lower, bones.lower),
    };
};

/**
 * Every joint of a body. `lean` tips her trunk forwards from upright, and `nod` her head from her trunk. `legs`
 * and `arms` are [near, far]. The trunk is one piece, so her spine is always neutral.
 */
export const skeletonOf = ({ hip, lean, nod = 0, legs, arms, travelled = 0 }) => {
    const shoulder = shoulderAbove(hip, lean);
    return {
        hip,
        shoulder,
        travelled,
        neck: along(hip, -lean, -HIP_TO_NECK),
        trunkAngle: -lean,
        headAngle: -lean - nod,
        legs: legs
            .map(leg => limbFrom(hip, LEG, leg))
            .map(leg => ({
                toes: leg.tip,
                ...leg,
                ball: pointOn(leg.end, leg.tip, [ANKLE_TO_BALL, -ANKLE_HEIGHT]),
            })),
        arms: arms
            .map(arm => limbFrom(shoulder, ARM, arm))
            .map(arm => ({ ...arm, grip: along(arm.end, arm.tip, WRIST_TO_GRIP) })),
    };
};
