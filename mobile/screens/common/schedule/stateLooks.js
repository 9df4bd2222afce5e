import { isOnHold } from '@damson/domain/schedule';
import { t } from 'i18next';

const LOOKS = {
    scheduled: { tone: 'primary', mark: 'ellipse' },
    in_progress: { tone: 'accent', mark: 'play-circle' },
    completed: { tone: 'success', mark: 'checkmark-circle', icon: 'checkmark' },
    skipped: { tone: 'soft', mark: 'remove-circle-outline' },
    missed: { tone: 'warning', mark: 'ellipse-outline' },
    on_hold: { tone: 'soft', mark: 'pause-circle-outline' },
};

/** A workout's state as a pill's `label`, `tone` and `icon`, and as the `mark` beneath its day. */
export const lookOf = workout => {
    const state = workout.state === 'scheduled' && isOnHold(workout) ? 'on_hold' : workout.state;
    return { ...LOOKS[state], label: t(`schedule.state.${state}`) };
};
