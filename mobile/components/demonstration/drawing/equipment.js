import { box, disc, filled, line } from './shapes';

// What she holds is drawn around her grip.

export const DUMBBELL = [
    line('steel', 2.6, 'M-9 0 L9 0'),
    box('iron', [-13, -5.5], [-6, 5.5]),
    box('iron', [6, -5.5], [13, 5.5]),
];

export const DUMBBELL_END = [
    filled('iron', 'M-7 0 L-3.5 6.1 L3.5 6.1 L7 0 L3.5 -6.1 L-3.5 -6.1Z'),
    disc('steel', [0, 0], 2.2),
];

export const KETTLEBELL = [
    line('iron', 2.6, 'M-6 -12 C-10 -2 -6 0 0 0 C6 0 10 -2 6 -12'),
    disc('iron', [0, -17.5], 10.5),
];

export const HANDLE = [line('iron', 2.6, 'M-7 0 L7 0')];

export const PULLDOWN_BAR = [line('iron', 2.6, 'M-11 -2.4 L-7 0 L7 0 L11 -2.4')];

// One centimetre long, to be stretched.
export const BAND = [box('band', [-1, -1], [1, 0], 0)];

export const CABLE = [box('steel', [-0.5, -1], [0.5, 0], 0)];

// What stands in the room is drawn where it stands.

const OUT_OF_SIGHT = 900;

export const FLOOR = [box('floor', [-OUT_OF_SIGHT, -OUT_OF_SIGHT], [OUT_OF_SIGHT, 0], 0)];

export const mat = (left, right) => [box('mat', [left, -3], [right, 0.4], 1.5)];

export const wall = x => [box('frame', [x, 0], [x + 9, OUT_OF_SIGHT], 0)];

export const bench = (left, right, top) => [
    ...[left + 9, right - 9].flatMap(x => [
        box('frame', [x - 2, 0], [x + 2, top - 2], 0),
        box('frame', [x - 7, 0], [x + 7, 3], 1.5),
    ]),
    box('pad', [left, top - 6], [right, top], 2.5),
];

export const chair = back => [
    box('frame', [back, 0], [back + 4, 94]),
    box('frame', [back + 37, 0], [back + 41, 40]),
    box('frame', [back + 2, 16], [back + 39, 19], 0),
    box('pad', [back - 1, 66], [back + 5, 94], 2.5),
    box('pad', [back - 1, 37], [back + 43, 42], 2.5),
];

export const weightStack = (left, top) => [
    line('frame', 4, `M${left} 2 L${left} ${top} L${left + 30} ${top} L${left + 30} 2Z`),
    line('steel', 1, `M${left + 15} 40 L${left + 15} ${top - 2}`),
    ...[6, 13, 20, 27, 34, 41].map(y => box('pad', [left + 5, y], [left + 25, y + 6], 1.5)),
];

export const pulley = centre => [disc('pad', centre, 4.5), disc('frame', centre, 1.6)];
