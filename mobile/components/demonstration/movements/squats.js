import { chair, DUMBBELL } from '../drawing/equipment';
import { along, sin } from '../drawing/geometry';
import { placed } from '../drawing/layers';
import { box, disc, line } from '../drawing/shapes';
import { ANKLE_HEIGHT, flatFoot, onToes, pinned, swung } from '../drawing/skeleton';
import { bothArms, gripping, pair, standing, UPRIGHT, withDumbbell } from './stances';

const STEP_HEIGHT = 20;

// The trailing foot rises before it travels, so that its toes clear the edge.
const steppingFoot = share => {
    const arc = sin(180 * share);
    return pinned([-6 + 39 * share ** 2.5, ANKLE_HEIGHT + STEP_HEIGHT * share + 17 * arc], -25 * arc);
};

const PRESS_SEAT = [0, 40];
const PRESS_ANGLE = 122;

const SLED = [
    line('pad', 4, 'M11 4 L30 4 M16 -19 L40 -4'),
    disc('iron', [30, 8], 14),
    disc('steel', [30, 8], 3),
    line('pad', 4, 'M15.4 -18.7 L3.2 26.7'),
];

export default {
    sit_to_stand: {
        poses: [
            { thigh: 82, shin: -14, lean: 2, arm: 30, forearm: 62 },
            { thigh: 80, shin: -19, lean: 40, arm: 72, forearm: 80 },
            { ...UPRIGHT, arm: 76, forearm: 84 },
        ],
        seconds: 5.6,
        body: pose => ({ ...standing(pose), nod: -pose.lean / 3, arms: bothArms(pose.arm, pose.forearm) }),
        room: chair(-60),
        inView: [[-60, 0]],
    },
    goblet_squat: {
        poses: [
            { ...UPRIGHT, arm: -5, forearm: 138 },
            { thigh: 88, shin: -32, lean: 29, arm: -22, forearm: 120 },
        ],
        body: pose => ({
            ...standing(pose),
            nod: -pose.lean / 2,
            arms: pair(gripping(swung(pose.arm, pose.forearm))),
        }),
        onTop: ({ arms: [{ grip }], trunkAngle }) => [
            placed(DUMBBELL, along(grip, trunkAngle, 3), 90 + trunkAngle * 0.7),
        ],
    },
    split_squat: {
        poses: [
            { height: 78, heel: 52, lean: 3 },
            { height: 51, heel: 72, lean: 7 },
        ],
        body: ({ height, heel, lean }) => ({
            hip: [-4, height],
            lean,
            legs: [flatFoot(32), onToes(-50, heel)],
            arms: bothArms(-1, 2, 0).map(withDumbbell),
        }),
    },
    step_up: {
        poses: [
            { forward: 4, height: 87, lean: 14, stepped: 0 },
            { forward: 31, height: 107.8, lean: 0, stepped: 1 },
        ],
        thumbnailPose: 0,
        body: ({ forward, height, lean, stepped }) => ({
            hip: [forward, height],
            lean,
            legs: [flatFoot(30, STEP_HEIGHT), steppingFoot(stepped)],
            arms: bothArms(-1, 2, 0).map(withDumbbell),
        }),
        room: [
            box('frame', [22, 0], [62, STEP_HEIGHT - 2]),
            box('pad', [20, STEP_HEIGHT - 5], [64, STEP_HEIGHT]),
        ],
        inView: [[64, 0]],
    },
    leg_press: {
        poses: [{ reach: 57 }, { reach: 78 }],
        thumbnailPose: 0,
        body: ({ reach }) => ({
            hip: PRESS_SEAT,
            lean: -56,
            nod: 6,
            legs: pair(pinned(along(PRESS_SEAT, PRESS_ANGLE, reach), 105)),
            arms: pair(gripping(pinned([-2, 35]))),
        }),
        between: ({ legs: [leg] }) => [placed(SLED, leg.end)],
        room: [
            line('frame', 4, 'M-58 2 L116 2 L116 79 L10 13 L10 2 M-44 2 L-44 48 M-6 2 L-6 22'),
            line('pad', 7, 'M-69 71 L-5 25 L14 34'),
        ],
        inView: [[116, 108]],
    },
};
