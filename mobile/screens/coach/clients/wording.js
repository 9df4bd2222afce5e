import { firstName } from '@damson/domain/text';
import { t } from 'i18next';

import { timeSince } from '../../../src/i18n/dates';

/** She can join with a code before she has given her name. */
export const nameOf = client => client?.displayName ?? t('coaching.unnamed');

export const firstNameOf = client => firstName(client?.displayName) || t('coaching.unnamed');

/** 'Trained yesterday', counted in her own days. */
export const describeActivity = ({ lastActivity, joinedOn }, today) => {
    const { kind, date } = lastActivity?.date >= joinedOn ? lastActivity : { kind: 'joined', date: joinedOn };
    return t(`coaching.activity.${kind}`, { when: timeSince(date, today) });
};

const MAX_NAMED = 3;

/** 'Ann, Bea, Cleo and 57 more' */
export const nameSome = all => {
    const names = all.slice(0, MAX_NAMED).join(', ');
    return all.length > MAX_NAMED
        ? t('coaching.client.andMore', { names, count: all.length - MAX_NAMED })
        : names;
};
