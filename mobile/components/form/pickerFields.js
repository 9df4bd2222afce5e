import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../../src/context/ServicesContext';
import { formatTime, nameDay } from '../../src/i18n/dates';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { Column, Inline } from '../layout';
import Text from '../Text';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';
import useBoxStyles from './useBoxStyles';

const STORED_AS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The platform's picker over days ('2027-01-11') or times ('18:00'). It is open while mounted. */
export const Picker = ({ mode, title, value, min, max, onChange, onClose }) => {
    const { DatePicker } = useServices();
    const { t } = useTranslation();

    const choose = date => {
        onClose();
        onChange(moment(date).format(STORED_AS[mode]));
    };

    return (
        <DatePicker
            mode={mode}
            title={title}
            value={(value ? moment(value, STORED_AS[mode]) : moment()).toDate()}
            min={min ? moment(min).toDate() : undefined}
            max={max ? moment(max).endOf('day').toDate() : undefined}
            confirmLabel={t('common.done')}
            cancelLabel={t('common.cancel')}
            onConfirm={choose}
            onCancel={onClose}
        />
    );
};

const PickerField = ({ label, hint, error, grow, icon, shown, clearable, ...picker }) => {
    const styles = useBoxStyles();
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const text = shown ?? t('common.notSet');

    const open = () => {
        Keyboard.dismiss();
        setIsOpen(true);
    };

    return (
        <FieldFrame label={label} hint={hint} error={error} grow={grow}>
            <Inline gap="xs">
                <Column grow>
                    <Touchable
                        label={`${label}: ${text}`}
                        onPress={open}
                        style={[styles.box, Boolean(error) && styles.invalid]}
                    >
                        <Icon name={icon} size={20} tone="primary" />
                        <Text variant="row" tone={shown ? 'text' : 'soft'}>
                            {text}
                        </Text>
                    </Touchable>
                </Column>
                {clearable && shown ? (
                    <IconButton
                        icon="close-circle"
                        tone="soft"
                        label={t('common.clear', { name: label })}
                        onPress={() => picker.onChange(null)}
                    />
                ) : null}
            </Inline>
            {isOpen ? <Picker title={label} onClose={() => setIsOpen(false)} {...picker} /> : null}
        </FieldFrame>
    );
};

/** A day between `min` and `max`, named relative to `today`. `clearable` lets it be null. */
export const DateField = ({ today, ...props }) => (
    <PickerField
        mode="date"
        icon="calendar-outline"
        shown={props.value ? nameDay(props.value, today) : null}
        {...props}
    />
);

export const TimeField = props => (
    <PickerField
        mode="time"
        icon="time-outline"
        shown={props.value ? formatTime(props.value) : null}
        {...props}
    />
);
