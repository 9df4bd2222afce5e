import { skeletonOf } from './skeleton';

const SECONDS_PER_MOVE = 1.8;

// The share of a move, at each end, for which she rests in the key pose.
const PAUSE = 0.08;

const eased = share => {
    const moving = Math.min(1, Math.max(0, (share - PAUSE) / (1 - 2 * PAUSE)));
    return (1 - Math.cos(moving * Math.PI)) / 2;
};

const blend = (from, to, share) =>
    Object.fromEntries(Object.entries(from).map(([key, value]) => [key, value + (to[key] - value) * share]));

export const loopSeconds = ({ poses, seconds }) => seconds ?? 2 * (poses.length - 1) * SECONDS_PER_MOVE;

export const skeletonIn = (movement, pose) => skeletonOf(movement.body(pose));

/** She eases through the key poses and back again, or, in a gait, passes through them at a steady pace. */
export const skeletonAt = (movement, seconds) => {
    const { poses, isGait } = movement;
    const phase = (seconds / loopSeconds(movement)) % 1;
    const position = (isGait ? phase : 1 - Math.abs(1 - 2 * phase)) * (poses.length - 1);
    const index = Math.min(Math.floor(position), poses.length - 2);
    const share = position - index;

    return skeletonIn(movement, blend(poses[index], poses[index + 1], isGait ? share : eased(share)));
};
