import { WEEKDAYS } from '@damson/domain/dates';

import Chip from '../../../components/Chip';
import FieldFrame from '../../../components/form/FieldFrame';
import { Inline } from '../../../components/layout';
import { nameWeekday } from '../../../src/i18n/dates';

const WeekdaysField = ({ label, hint, error, value, onChange }) => {
    const toggle = toggled => onChange(WEEKDAYS.filter(day => value.includes(day) !== (day === toggled)));

    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <Inline wrap>
                {WEEKDAYS.map(day => (
                    <Chip
                        key={day}
                        role="checkbox"
                        label={nameWeekday(day, 'weekdayShort')}
                        spokenLabel={nameWeekday(day)}
                        chosen={value.includes(day)}
                        onPress={() => toggle(day)}
                    />
                ))}
            </Inline>
        </FieldFrame>
    );
};

export default WeekdaysField;
