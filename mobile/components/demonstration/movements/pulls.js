import { BAND, bench, CABLE, HANDLE, PULLDOWN_BAR, pulley, wall, weightStack } from '../drawing/equipment';
import { placed, stretched } from '../drawing/layers';
import { disc, line } from '../drawing/shapes';
import { flatFoot, pinned, swung } from '../drawing/skeleton';
import { feetAt, gripping, pair, standing, withDumbbell } from './stances';

const BAND_ANCHOR = [96, 106];
const LOW_PULLEY = [104, 62];
const HIGH_PULLEY = [18, 178];

export default {
    band_row: {
        poses: [
            { forward: 47, height: 110 },
            { forward: 7, height: 109 },
        ],
        body: ({ forward, height }) => ({
            ...standing({ thigh: 9, shin: -9, lean: 2 }),
            arms: [height, height + 2].map(y => gripping(pinned([forward, y]))),
        }),
        onTop: ({ arms: [arm] }) => [stretched(BAND, arm.grip, BAND_ANCHOR)],
        room: [...wall(BAND_ANCHOR[0]), disc('iron', BAND_ANCHOR, 3)],
        inView: [BAND_ANCHOR],
        closeUp: { left: -38, top: 178, width: 110, height: 110 },
    },
    one_arm_row: {
        poses: [
            { arm: -2, forearm: 0 },
            { arm: -104, forearm: -4 },
        ],
        body: ({ arm, forearm }) => ({
            hip: [0, 85],
            lean: 79,
            legs: [flatFoot(-19), swung(12, -92, -150)],
            arms: [withDumbbell(swung(arm, forearm, 0)), pinned([54, 42.8], 90)],
        }),
        room: bench(-28, 78, 40),
    },
    cable_row: {
        poses: [
            { forward: 49, lean: 4 },
            { forward: 7, lean: -3 },
        ],
        body: ({ forward, lean }) => ({
            hip: [0, 40.6],
            lean,
            legs: pair(pinned([72, 26], 60)),
            arms: pair(gripping(pinned([forward, 65]))),
        }),
        onTop: ({ arms: [{ grip }] }) => [stretched(CABLE, grip, LOW_PULLEY), placed(HANDLE, grip, 90)],
        room: [
            line('frame', 4, 'M0 2 L108 2 M84 26 L96 2'),
            line('pad', 4, 'M76.5 13.8 L91 39'),
            ...bench(-22, 26, 31),
            ...weightStack(108, 112),
            ...pulley(LOW_PULLEY),
        ],
        inView: [[138, 112]],
    },
    lat_pulldown: {
        poses: [
            { forward: 17, height: 144, lean: -8 },
            { forward: 8, height: 94, lean: -16 },
        ],
        thumbnailPose: 0,
        body: ({ forward, height, lean }) => ({
            hip: [0, 52],
            lean,
            legs: feetAt(40),
            arms: pair(gripping(pinned([forward, height], 175))),
        }),
        onTop: ({ arms: [{ grip }] }) => [stretched(CABLE, grip, HIGH_PULLEY), placed(PULLDOWN_BAR, grip)],
        room: [
            line('frame', 4, 'M0 2 L72 2 M18 178 L72 178 M32 61 L72 61'),
            disc('pad', [32, 61], 6.5),
            ...bench(-16, 22, 42),
            ...weightStack(72, HIGH_PULLEY[1]),
            ...pulley(HIGH_PULLEY),
        ],
        inView: [[102, HIGH_PULLEY[1]]],
        closeUp: { left: -62, top: 164, width: 130, height: 130 },
    },
};
