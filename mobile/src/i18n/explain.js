import { t } from 'i18next';

/** Words for a failure. Only the server's own messages are fit to show; the rest are the phone's faults. */
export const explain = error =>
    error.status === undefined
        ? t('common.error.device')
        : t(`common.error.${error.code}`, { defaultValue: '{{message}}', message: error.message });
