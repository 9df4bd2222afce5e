import fc from 'fast-check';

import { STARTER_EXERCISES } from '../backend/src/starters/exercises.js';
import { stageFrame } from '../mobile/components/demonstration/drawing/framing.js';
import { distance } from '../mobile/components/demonstration/drawing/geometry.js';
import { layersOf } from '../mobile/components/demonstration/drawing/layers.js';
import { ARM, LEG } from '../mobile/components/demonstration/drawing/skeleton.js';
import { loopSeconds, skeletonAt } from '../mobile/components/demonstration/drawing/timeline.js';
import { MOVEMENTS } from '../mobile/components/demonstration/movements/index.js';
import { illustrationColors } from '../mobile/src/theme/illustration.js';

// In centimetres: how far a body may press into the mat, and a planted hand or foot may be off its mark.
const GIVE = 1;
const SLIP = 0.25;

const bezierAt = (points, share) =>
    points.length === 1
        ? points[0]
        : bezierAt(
              points
                  .slice(1)
                  .map((to, index) => points[index].map((from, axis) => from + (to[axis] - from) * share)),
              share,
          );

const pointsAlong = d => {
    const commands = d.match(/[MLC][^MLCZ]+/g).map(command =>
        command
            .slice(1)
            .match(/\S+ \S+/g)
            .map(point => point.split(' ').map(Number)),
    );
    return commands.flatMap((points, index) =>
        points.length === 1
            ? points
            : [0.25, 0.5, 0.75, 1].map(share => bezierAt([commands[index - 1].at(-1), ...points], share)),
    );
};

/** The outline of her and of whatever moves with her. */
const outlineOf = (movement, skeleton) =>
    layersOf({ ...movement, room: null }, skeleton).flatMap(({ shapes, matrix: [a, b, c, d, e, f] }) =>
        shapes
            .filter(shape => shape.color !== 'mat')
            .flatMap(shape => pointsAlong(shape.d))
            .map(([x, y]) => ({ x: a * x + c * y + e, y: b * x + d * y + f })),
    );

const limbsOf = skeleton => [...skeleton.legs, ...skeleton.arms];

test('every starter exercise has a drawing, and every drawing an exercise', () => {
    expect(Object.keys(MOVEMENTS).sort()).toEqual(Object.keys(STARTER_EXERCISES).sort());
});

describe.each(Object.entries(MOVEMENTS))('%s', (name, movement) => {
    const atAnyMoment = check =>
        fc.assert(
            fc.property(fc.noBias(fc.nat(2000)), thousandths => {
                const seconds = (thousandths / 1000) * loopSeconds(movement);
                check(skeletonAt(movement, seconds), seconds);
            }),
            { seed: 1, examples: [[0], [250], [500], [999]] },
        );

    test('her limbs keep their length', () =>
        atAnyMoment(({ legs, arms }) => {
            for (const [limbs, bones] of [
                [legs, LEG],
                [arms, ARM],
            ]) {
                for (const { root, joint, end } of limbs) {
                    expect(distance(root, joint)).toBeCloseTo(bones.upper);
                    expect(distance(joint, end)).toBeCloseTo(bones.lower);
                }
            }
        }));

    test('planted hands and feet stay on their marks', () =>
        atAnyMoment(skeleton => {
            const slips = limbsOf(skeleton).map(({ end, target = end }) => distance(end, target));
            expect(Math.max(...slips)).toBeLessThan(SLIP);
        }));

    test('nothing passes through the floor or leaves the frame', () => {
        const { left, top, width } = stageFrame(movement);
        atAnyMoment(skeleton => {
            const strays = outlineOf(movement, skeleton).filter(
                ({ x, y }) => !(y > -GIVE && y < top && x > left && x < left + width),
            );
            expect(strays).toEqual([]);
        });
    });

    test('no joint jumps from one frame to the next, even where the loop joins', () =>
        atAnyMoment((skeleton, seconds) => {
            const next = limbsOf(skeletonAt(movement, seconds + 1 / 30));
            limbsOf(skeleton).forEach(({ joint, end }, index) => {
                expect(distance(joint, next[index].joint)).toBeLessThan(8);
                expect(distance(end, next[index].end)).toBeLessThan(8);
            });
        }));

    test('every shape has a colour in both themes', () => {
        const used = layersOf(movement, skeletonAt(movement, 0)).flatMap(({ shapes }) =>
            shapes.map(shape => shape.color),
        );

        for (const { near } of Object.values(illustrationColors)) {
            expect(Object.keys(near)).toEqual(expect.arrayContaining(used));
        }
    });
});
