import { addDays } from '@damson/domain/dates';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Picker } from '../../../components/form/pickerFields';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { Inline } from '../../../components/layout';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import useOnNewDay from '../../../src/hooks/useOnNewDay';
import useToday from '../../../src/hooks/useToday';
import { nameDay } from '../../../src/i18n/dates';
import { themedStyles } from '../../../src/theme';

/** The day in the route's params. Today is held as no day at all, so that it moves on at midnight. */
export const useChosenDay = clientId => {
    const navigation = useNavigation();
    const today = useToday(clientId);
    useOnNewDay(today, () => navigation.setParams({ date: undefined }));

    return {
        today,
        date: useRoute().params?.date ?? today,
        onChange: date => navigation.setParams({ date: date < today ? date : undefined }),
    };
};

/** Steps by a `span` of 'day' or 'week', as far as today. Its title opens the calendar. */
const DayPicker = ({ date, today, onChange, span = 'day', title = nameDay(date, today) }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const step = span === 'week' ? 7 : 1;

    return (
        <Inline spread style={styles.picker}>
            <IconButton
                icon="chevron-back"
                label={t(`nutrition.picker.${span}.previous`)}
                onPress={() => onChange(addDays(date, -step))}
            />
            <Touchable
                label={t('nutrition.picker.chosen', { title })}
                onPress={() => setIsOpen(true)}
                style={styles.title}
            >
                <Text variant="section" align="center">
                    {title}
                </Text>
                <Icon name="chevron-down" size={16} tone="soft" />
            </Touchable>
            <IconButton
                icon="chevron-forward"
                label={t(`nutrition.picker.${span}.next`)}
                disabled={date >= today}
                onPress={() => onChange(addDays(date, step))}
            />
            {isOpen ? (
                <Picker
                    mode="date"
                    title={t('nutrition.picker.choose')}
                    value={date}
                    max={today}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </Inline>
    );
};

const useStyles = themedStyles(({ size, space }) => ({
    picker: { marginVertical: -space.sm, marginHorizontal: -space.sm },
    title: {
        flexShrink: 1,
        minHeight: size.target,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
    },
}));

export default DayPicker;
