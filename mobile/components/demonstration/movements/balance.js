import { chair } from '../drawing/equipment';
import { flatFoot, hipAbove, onToes, pinned, swung } from '../drawing/skeleton';
import { standing, UPRIGHT } from './stances';

const BEHIND_CHAIR = { room: chair(42), inView: [[84, 0]] };

const handOnChair = (lift = 0) => pinned([33, 98 + lift], 80);

export default {
    single_leg_stand: {
        ...BEHIND_CHAIR,
        poses: [
            { thigh: UPRIGHT.thigh, shin: UPRIGHT.shin, hand: 0 },
            { thigh: 45, shin: -44, hand: 0 },
            { thigh: 47, shin: -42, hand: 10 },
        ],
        body: ({ thigh, shin, hand }) => ({
            ...standing(UPRIGHT),
            // Her toes drop only once the foot is well clear of the floor.
            legs: [swung(thigh, shin, -(thigh ** 2) / 70), flatFoot(2)],
            arms: [handOnChair(hand), swung(-8, 2)],
        }),
    },
    calf_raise: {
        ...BEHIND_CHAIR,
        poses: [{ heel: 0 }, { heel: 38 }],
        closeUp: { left: -32, top: 62, width: 72, height: 72 },
        body: ({ heel }) => {
            const legs = [onToes(10, heel), onToes(14, heel)];
            return {
                hip: hipAbove(legs[0].target, 0, -3),
                lean: 0,
                legs,
                arms: [handOnChair(), handOnChair()],
            };
        },
    },
};
