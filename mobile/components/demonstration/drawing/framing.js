import { along } from './geometry';
import { skeletonIn } from './timeline';

const NECK_TO_CROWN = 30;
const WRIST_TO_FINGERS = 12;
const STAGE_MARGIN = 16;
const THUMBNAIL_MARGIN = 10;

const extremesOf = ({ hip, neck, headAngle, legs, arms }) => [
    hip,
    along(neck, headAngle, -NECK_TO_CROWN),
    ...legs.flatMap(leg => [leg.joint, leg.end, leg.ball]),
    ...arms.flatMap(arm => [arm.joint, along(arm.end, arm.tip, WRIST_TO_FINGERS)]),
];

const frameAround = (points, margin) => {
    const across = points.map(([x]) => x);
    const left = Math.min(...across) - margin;
    const top = Math.max(...points.map(([, y]) => y)) + margin;
    return { left, top, width: Math.max(...across) + margin - left, height: top + margin };
};

/** Holds the whole movement, and the corners of its equipment that it lists as `inView`. */
export const stageFrame = movement =>
    frameAround(
        movement.poses.flatMap(pose => extremesOf(skeletonIn(movement, pose))).concat(movement.inView ?? []),
        STAGE_MARGIN,
    );

/** Holds one pose as closely as it can, and lets the equipment run off the edge. */
export const thumbnailFrame = skeleton => frameAround(extremesOf(skeleton), THUMBNAIL_MARGIN);

/** For a picture flipped so that y points up. */
export const viewBoxOf = ({ left, top, width, height }) => `${left} ${-top} ${width} ${height}`;
