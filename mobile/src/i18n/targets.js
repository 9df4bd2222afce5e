import { t } from 'i18next';

/** '90 s', and from two minutes on '2 min' or '2 min 30 s'. */
export const describeSeconds = total => {
    if (total < 120) {
        return t('library.duration.seconds', { seconds: total });
    }
    const seconds = total % 60;
    return t(`library.duration.${seconds > 0 ? 'both' : 'minutes'}`, {
        minutes: Math.floor(total / 60),
        seconds,
    });
};

/** '3 × 10 · rest 90 s' */
export const describeTarget = ({ sets, reps, seconds, restSec }) =>
    t(restSec > 0 ? 'library.target.withRest' : 'library.target.withoutRest', {
        sets,
        amount: seconds == null ? reps : describeSeconds(seconds),
        rest: describeSeconds(restSec),
    });
