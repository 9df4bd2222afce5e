import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { explain } from './i18n/explain';

// A banner shows beneath an open sheet, so a sheet says its own problems.
const show = banner => {
    AccessibilityInfo.announceForAccessibility(banner.message);
    showMessage(banner);
};

export const showWarning = message => show({ message, type: 'danger', duration: 6000 });

export const showProblem = error => showWarning(explain(error));

export const showDone = message => show({ message, type: 'success', duration: 2500 });

export const showUndo = (message, undo) =>
    show({
        message,
        type: 'success',
        duration: 7000,
        action: { label: t('common.undo'), onPress: () => undo().catch(showProblem) },
    });
