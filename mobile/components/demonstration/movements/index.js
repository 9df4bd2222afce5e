import balance from './balance';
import carries from './carries';
import core from './core';
import hinges from './hinges';
import pulls from './pulls';
import pushes from './pushes';
import squats from './squats';

/**
 * The movements, by the name that an exercise stores as its `demonstration`. Each has:
 * - `poses`: two or three key poses, as numbers that are blended for the frames between
 * - `body(pose)`: what `skeletonOf` takes
 *
 * and may have:
 * - `room`: shapes that stand still, and `inView`: points of them that the frame must hold
 * - `between(skeleton)` and `onTop(skeleton)`: layers that move, behind and in front of her near leg
 * - `seconds`: the length of a loop, and `isGait` if it goes round rather than there and back
 * - `thumbnailPose`: the index of the pose that tells it best, if not the second
 * - `closeUp`: the thumbnail's frame, where all of her would be too small to read
 * - `stepPoses`: the two that tell it without motion, if not the first and last
 */
export const MOVEMENTS = { ...squats, ...hinges, ...pushes, ...pulls, ...carries, ...core, ...balance };
