import * as figure from './figure';
import { distance, heading, matrixOf } from './geometry';

export const placed = (shapes, origin, angle = 0) => ({ shapes, matrix: matrixOf(origin, angle) });

export const stretched = (shapes, from, to) => ({
    shapes,
    matrix: matrixOf(from, heading(from, to), distance(from, to)),
});

const legLayers = ({ root, joint, end, ball, upper, lower, tip, toes }) => [
    placed(figure.SHIN, joint, lower),
    placed(figure.THIGH, root, upper),
    placed(figure.SHIN_SEAM, joint, lower),
    placed(figure.SHOE, end, tip),
    placed(figure.TOE_CAP, ball, toes),
];

const armLayers = ({ root, joint, end, grip, upper, lower, tip, held }) => [
    ...(held?.behind ? [placed(held.behind, grip, tip)] : []),
    placed(figure.UPPER_ARM, root, upper),
    placed(figure.FOREARM, joint, lower),
    placed(held ? figure.FIST : figure.OPEN_HAND, end, tip),
    ...(held?.inFront ? [placed(held.inFront, grip, tip)] : []),
];

/** A picture as `{ shapes, matrix, isFar }`, from back to front. From frame to frame only the matrices change. */
export const layersOf = ({ room, between, onTop }, skeleton) => {
    const [nearLeg, farLeg] = skeleton.legs;
    const [nearArm, farArm] = skeleton.arms;

    return [
        ...(room ? [placed(room, [0, 0])] : []),
        ...[...armLayers(farArm), ...legLayers(farLeg)].map(layer => ({ ...layer, isFar: true })),
        placed(figure.HEAD, skeleton.neck, skeleton.headAngle),
        placed(figure.TORSO, skeleton.hip, skeleton.trunkAngle),
        ...(between?.(skeleton) ?? []),
        ...legLayers(nearLeg),
        ...(onTop?.(skeleton) ?? []),
        ...armLayers(nearArm),
    ];
};
