import { bench, chair, mat, wall } from '../drawing/equipment';
import { flatFoot, hipAbove, onToes, pinned } from '../drawing/skeleton';
import { bothArms, feetAt, lying, pair, standing, withDumbbell, withDumbbellEnd } from './stances';

export default {
    wall_push_up: {
        poses: [{ lean: 10 }, { lean: 21 }],
        body: ({ lean }) => ({
            ...standing({ thigh: -lean, shin: -lean, lean }),
            legs: pair(flatFoot(0)),
            arms: [pinned([71.5, 119], 180), pinned([71.5, 122], 180)],
        }),
        room: wall(74),
        closeUp: { left: -28, top: 174, width: 124, height: 124 },
    },
    incline_push_up: {
        poses: [{ lean: 46 }, { lean: 59 }],
        thumbnailPose: 0,
        body: ({ lean }) => {
            const foot = onToes(0, lean - 10);
            return {
                hip: hipAbove(foot.target, -lean, -lean),
                lean,
                legs: pair(foot),
                arms: [pinned([104, 53.4], 90), pinned([101, 53.4], 90)],
            };
        },
        room: bench(96, 140, 51),
        inView: [[140, 0]],
    },
    floor_press: {
        poses: [
            { arm: 77, forearm: 187 },
            { arm: 175, forearm: 180 },
        ],
        body: ({ arm, forearm }) => ({
            ...lying(),
            legs: feetAt(42),
            arms: bothArms(arm, forearm, 180).map(withDumbbell),
        }),
        room: mat(-90, 70),
    },
    bench_press: {
        poses: [
            { arm: 62, forearm: 188 },
            { arm: 175, forearm: 180 },
        ],
        body: ({ arm, forearm }) => ({
            ...lying({ ground: 40 }),
            legs: feetAt(38),
            arms: bothArms(arm, forearm).map(withDumbbellEnd),
        }),
        room: bench(-88, 14, 40),
    },
    shoulder_press: {
        poses: [{ pressed: 0 }, { pressed: 1 }],
        body: ({ pressed }) => ({
            hip: [0, 53],
            lean: 0,
            legs: feetAt(40),
            // The weights pass in front of her face, and only then come over her shoulders.
            arms: [0, 4].map(x =>
                withDumbbellEnd(pinned([x + 21 * (1 - pressed ** 4), 100 + 51.6 * pressed], 180)),
            ),
        }),
        room: chair(-16),
        inView: [[-16, 0]],
        closeUp: { left: -58, top: 172, width: 138, height: 138 },
    },
};
