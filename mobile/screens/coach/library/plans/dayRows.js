import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../../components/Icon';
import IconButton from '../../../../components/IconButton';
import Row from '../../../../components/Row';
import RowWithButton from '../../../../components/RowWithButton';
import Text from '../../../../components/Text';
import { nameWeekday } from '../../../../src/i18n/dates';
import { joinDetails } from '../../../../src/i18n/details';
import { themedStyles, useTheme } from '../../../../src/theme';
import { describeSize } from '../../../common/schedule/wording';
import { nameWorkout } from './wording';

const DayRow = ({ day, isRest, title, ...props }) => {
    const styles = useStyles();
    const { isCramped } = useTheme();
    const name = nameWeekday(day, 'weekdayShort');

    const tile = (
        <View style={[styles.tile, !isRest && styles.training]}>
            <Text variant="label" tone={isRest ? 'soft' : 'primary'}>
                {name}
            </Text>
        </View>
    );

    return (
        <Row
            title={isCramped ? joinDetails(name, title) : title}
            tone={isRest ? 'soft' : 'text'}
            leading={isCramped ? null : tile}
            chevron={false}
            {...props}
        />
    );
};

export const RestRow = ({ day, onAdd }) => {
    const { isCramped } = useTheme();
    const { t } = useTranslation();
    return (
        <DayRow
            isRest
            day={day}
            title={t('library.week.rest')}
            label={t('library.week.addOn', { day: nameWeekday(day) })}
            trailing={isCramped ? null : <Icon name="add" size={24} tone="primary" />}
            chevron={isCramped}
            onPress={onAdd}
        />
    );
};

export const WorkoutRow = ({ workout, onOpen, onMenu }) => {
    const { t } = useTranslation();
    const title = nameWorkout(workout);
    const label = t('library.workout.options', { title, day: nameWeekday(workout.dayOfWeek) });

    return (
        <RowWithButton
            button={<IconButton icon="ellipsis-horizontal" tone="soft" label={label} onPress={onMenu} />}
        >
            <DayRow
                day={workout.dayOfWeek}
                title={title}
                detail={workout.items.length > 0 ? describeSize(workout) : t('library.workout.noExercises')}
                onPress={onOpen}
            />
        </RowWithButton>
    );
};

const useStyles = themedStyles(({ colors, radius, scale }) => ({
    tile: {
        width: 46 * scale,
        minHeight: 42,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
    },
    training: { backgroundColor: colors.primaryTint },
}));
