import { t } from 'i18next';

import { formatDate } from '../../../src/i18n/dates';

/** 'Front, 11 Jan 2027' */
export const namePhoto = ({ view, date }) =>
    t('photos.name', { view: t(`photos.view.${view}`), date: formatDate(date, 'withYear') });

export const viewInSentence = view => t(`photos.viewInSentence.${view}`);

export const replySubject = date => t('photos.replySubject', { date: formatDate(date, 'dayAndMonth') });
