import { weekdayOf } from '@damson/domain/dates';
import { nextMonday, placeWorkouts } from '@damson/domain/schedule';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/form/pickerFields';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { formatDate } from '../../../src/i18n/dates';

/** The start date, and the real days that it gives to the first week's workouts and to the last one. */
const StartChoice = ({ plan, today, value, onChange }) => {
    const { t } = useTranslation();
    const workouts = placeWorkouts(plan, { startDate: value });
    const shortcut =
        value === today
            ? { label: t('coaching.assign.startMonday'), onPress: () => onChange(nextMonday(today)) }
            : { label: t('coaching.assign.startToday'), onPress: () => onChange(today) };

    return (
        <Section title={t('coaching.assign.dates')} action={shortcut}>
            <DateField
                label={t('coaching.assign.start')}
                hint={
                    weekdayOf(value) === 1
                        ? undefined
                        : t('coaching.assign.shifted', { weekday: formatDate(value, 'weekday') })
                }
                today={today}
                min={today}
                value={value}
                onChange={onChange}
            />
            <RowGroup>
                {workouts
                    .filter(({ week }) => week === workouts[0].week)
                    .map(({ planWorkoutId, date, title }) => (
                        <Row key={planWorkoutId} title={formatDate(date, 'withWeekday')} detail={title} />
                    ))}
            </RowGroup>
            <Text variant="detail" tone="soft">
                {t('coaching.assign.last', { date: formatDate(workouts.at(-1).date, 'long') })}
            </Text>
        </Section>
    );
};

export default StartChoice;
