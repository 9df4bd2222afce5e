import { cos, sin } from '../drawing/geometry';
import { placed } from '../drawing/layers';
import { line } from '../drawing/shapes';
import { onToes, pinned } from '../drawing/skeleton';
import { bothArms, withDumbbell } from './stances';

const STRIDE = 84;
const LANDING = 33;
const PUSH_OFF = 38;

// Shares of a stride, counted from when the foot lands.
const HEEL_LIFTS = 0.32;
const TOES_LEAVE = 0.6;

const plantedFoot = share =>
    onToes(
        LANDING - STRIDE * share,
        PUSH_OFF * (Math.max(0, share - HEEL_LIFTS) / (TOES_LEAVE - HEEL_LIFTS)) ** 2,
    );

const swingingFoot = share => {
    const [from, to] = [plantedFoot(TOES_LEAVE).target, plantedFoot(0).target];
    const travelled = (1 - cos(180 * share)) / 2;
    const [x, y] = from.map((start, axis) => start + (to[axis] - start) * travelled);
    const tip = -PUSH_OFF * (1 - travelled);
    return { ...pinned([x, y + 4 * sin(180 * share)], tip), toes: tip * travelled };
};

const footAt = share =>
    share < TOES_LEAVE ? plantedFoot(share) : swingingFoot((share - TOES_LEAVE) / (1 - TOES_LEAVE));

const FLOOR_MARKS = [
    line(
        'mat',
        1.6,
        Array.from({ length: 24 }, (_, index) => ((index - 10) * STRIDE) / 2)
            .map(x => `M${x} -6 L${x + 14} -6`)
            .join(' '),
    ),
];

export default {
    // The view travels with her, so the floor passes at the pace of her planted foot.
    farmers_carry: {
        poses: [{ stride: 0 }, { stride: 0.5 }, { stride: 1 }],
        isGait: true,
        seconds: 1.5,
        stepPoses: [0, 1],
        body: ({ stride }) => ({
            hip: [0, 86.4 - 1.4 * cos(720 * stride)],
            lean: 2,
            legs: [footAt(stride % 1), footAt((stride + 0.5) % 1)],
            arms: bothArms(-2, 1, 0).map(withDumbbell),
            travelled: STRIDE * stride,
        }),
        between: ({ travelled }) => [placed(FLOOR_MARKS, [-travelled, 0])],
    },
};
