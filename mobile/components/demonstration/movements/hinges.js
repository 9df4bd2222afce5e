import { bench, KETTLEBELL, mat } from '../drawing/equipment';
import { heading, pointOn } from '../drawing/geometry';
import { placed } from '../drawing/layers';
import { ARM, pinned, shoulderAbove, WRIST_TO_GRIP } from '../drawing/skeleton';
import { bothArms, feetAt, gripping, lying, pair, standing, UPRIGHT, withDumbbellEnd } from './stances';

const ARM_LENGTH = ARM.upper + ARM.lower + WRIST_TO_GRIP;

/** Her straight arms keep the load at `loadAt`, close to her legs and over her feet. */
const hinging = (pose, hold) => {
    const body = standing(pose);
    const shoulder = shoulderAbove(body.hip, body.lean);
    const arm = heading(shoulder, [pose.loadAt, shoulder[1] - ARM_LENGTH]);
    return { ...body, nod: -pose.lean / 8, arms: bothArms(arm).map(hold) };
};

const BENCH_EDGE = [-42, 36];
const SHOULDER_BLADES_TO_HIP = [9, -38];

export default {
    glute_bridge: {
        poses: [{ bridge: 0 }, { bridge: 23 }],
        body: pose => ({ ...lying(pose), legs: feetAt(36), arms: pair(pinned([4, 2.6], 90)) }),
        room: mat(-90, 66),
    },
    hip_thrust: {
        poses: [
            { lean: -50, nod: 10 },
            { lean: -90, nod: 32 },
        ],
        body: ({ lean, nod }) => {
            const hip = pointOn(BENCH_EDGE, -lean, SHOULDER_BLADES_TO_HIP);
            const hand = pinned(pointOn(hip, -lean, [13, 10]), 35 - lean);
            return { hip, lean, nod, legs: feetAt(37), arms: [withDumbbellEnd(hand), gripping(hand)] };
        },
        room: bench(-78, BENCH_EDGE[0] + 1, BENCH_EDGE[1]),
    },
    romanian_deadlift: {
        poses: [
            { ...UPRIGHT, loadAt: 12 },
            { thigh: 32, shin: -4, lean: 72, loadAt: 9 },
        ],
        body: pose => hinging(pose, withDumbbellEnd),
    },
    kettlebell_deadlift: {
        poses: [
            { thigh: 66, shin: -17, lean: 60, loadAt: 9 },
            { ...UPRIGHT, loadAt: 15 },
        ],
        thumbnailPose: 0,
        body: pose => hinging(pose, gripping),
        between: ({ arms: [arm] }) => [placed(KETTLEBELL, arm.grip)],
    },
};
