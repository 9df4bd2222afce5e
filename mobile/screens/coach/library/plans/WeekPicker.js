import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { themedStyles } from '../../../../src/theme';

/** The plan's weeks by number. A dot marks each that has workouts. */
const WeekPicker = ({ plan, week, onChange }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const filled = new Set(plan.workouts.map(workout => workout.week));
    const isStill = useReducedMotion();
    const strip = useRef(null);
    const fullWidth = useRef(0);

    // The chosen week stays in view, third from the left, also when a copy or a fault has led to it.
    useEffect(() => {
        strip.current.scrollTo({
            x: (fullWidth.current / plan.weeks) * Math.max(week - 3, 0),
            animated: !isStill,
        });
    }, [week, plan.weeks, isStill]);

    return (
        <ScrollView
            ref={strip}
            onContentSizeChange={width => {
                fullWidth.current = width;
            }}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
        >
            <View role="radiogroup" aria-label={t('library.week.label')} style={styles.weeks}>
                {Array.from({ length: plan.weeks }, (_, index) => index + 1).map(number => (
                    <Touchable
                        key={number}
                        role="radio"
                        label={t(filled.has(number) ? 'library.week.numbered' : 'library.week.empty', {
                            number,
                        })}
                        aria-checked={number === week}
                        onPress={() => onChange(number)}
                        style={[styles.week, number === week && styles.chosen]}
                    >
                        <Text variant="strong" tone={number === week ? 'onPrimary' : 'text'}>
                            {number}
                        </Text>
                        <View
                            style={[
                                styles.dot,
                                filled.has(number) && (number === week ? styles.dotOnChosen : styles.filled),
                            ]}
                        />
                    </Touchable>
                ))}
            </View>
        </ScrollView>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
    strip: { marginHorizontal: -space.lg },
    weeks: { paddingHorizontal: space.lg, flexDirection: 'row', gap: space.sm },
    week: {
        minWidth: size.target + 2,
        minHeight: size.control,
        padding: space.sm,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
    dot: { width: 6, height: 6, borderRadius: radius.round },
    filled: { backgroundColor: colors.primary },
    dotOnChosen: { backgroundColor: colors.onPrimary },
}));

export default WeekPicker;
