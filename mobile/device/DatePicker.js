import { useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useTheme } from '../src/theme';

const DatePicker = ({ mode, value, min, max, confirmLabel, cancelLabel, onConfirm, onCancel }) => {
    const { isDark, colors } = useTheme();
    // A new Date on each render would send the wheel back to where it started.
    const [openedAt] = useState(value);

    return (
        <DateTimePickerModal
            isVisible
            mode={mode}
            date={openedAt}
            minimumDate={min}
            maximumDate={max}
            isDarkModeEnabled={isDark}
            themeVariant={isDark ? 'dark' : 'light'}
            buttonTextColorIOS={colors.primary}
            confirmTextIOS={confirmLabel}
            cancelTextIOS={cancelLabel}
            onConfirm={onConfirm}
            onCancel={onCancel}
        />
    );
};

export default DatePicker;
