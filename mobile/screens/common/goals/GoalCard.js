import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import { Column, Inline } from '../../../components/layout';
import Medal from '../../../components/Medal';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import useUnits from '../../../src/hooks/useUnits';
import { formatDate } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { formatGoalValue, nameGoal } from '../../../src/i18n/goals';
import { themedStyles, useTheme } from '../../../src/theme';

const ICONS = {
    weight: 'scale-outline',
    waist: 'body-outline',
    workouts_per_week: 'barbell-outline',
    steps: 'footsteps-outline',
    custom: 'flag-outline',
};

const TONES = { active: 'primary', achieved: 'success', abandoned: 'soft' };

const Figure = ({ label, amount, align }) => (
    <View accessible style={useStyles().figure}>
        <Text variant="detail" tone="soft" align={align}>
            {label}
        </Text>
        <Text variant="strong" align={align}>
            {amount}
        </Text>
    </View>
);

const GoalCard = ({ goal, today, onOpenMenu, onUpdate }) => {
    const styles = useStyles();
    const { isCramped } = useTheme();
    const { t } = useTranslation();
    const units = useUnits();

    const { metric, status, progress, startValue, currentValue, targetValue, dueDate, achievedOn } = goal;
    const name = nameGoal(goal);
    const tone = TONES[status];
    const amount = value => formatGoalValue(units, goal, value);
    const dated = (key, day) =>
        t(key, { date: formatDate(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear') });

    const standing = [
        status === 'achieved' && dated('goals.reachedOn', achievedOn),
        status === 'active' &&
            t('goals.toGo', { amount: amount(Math.abs(targetValue - (currentValue ?? startValue))) }),
        status === 'active' && dueDate && dated(dueDate < today ? 'goals.wasDue' : 'goals.due', dueDate),
    ].filter(Boolean);
    const picture =
        status === 'achieved' ? (
            <Medal kind="goal" size={44} />
        ) : (
            <IconTile icon={ICONS[metric]} tone={tone} size={44} />
        );

    return (
        <Card>
            <Inline gap="md" style={styles.header}>
                {isCramped ? null : picture}
                <View accessible style={styles.words}>
                    <Text variant="section">{name}</Text>
                    {standing.length > 0 ? (
                        <Text variant="detail" tone="soft">
                            {joinDetails(...standing)}
                        </Text>
                    ) : null}
                </View>
                <IconButton
                    icon="ellipsis-horizontal"
                    tone="soft"
                    label={t('goals.menu.open', { name })}
                    onPress={onOpenMenu}
                />
            </Inline>
            <Inline gap="md">
                <Column grow>
                    <ProgressBar fraction={progress / 100} label={name} tone={tone} />
                </Column>
                <Text aria-hidden variant="stat" tone={tone}>
                    {t('goals.percent', { progress })}
                </Text>
            </Inline>
            <View style={styles.figures}>
                <Figure label={t('goals.start')} amount={amount(startValue)} />
                <Figure label={t('goals.current')} amount={amount(currentValue)} align="center" />
                <Figure label={t('goals.target')} amount={amount(targetValue)} align="right" />
            </View>
            {metric === 'custom' && status === 'active' ? (
                <Button variant="tinted" label={t('goals.update')} onPress={onUpdate} />
            ) : null}
        </Card>
    );
};

const useStyles = themedStyles(({ isCramped, space }) => ({
    header: { marginRight: -space.md },
    words: { flex: 1 },
    figures: { flexDirection: isCramped ? 'column' : 'row', gap: space.sm },
    figure: isCramped
        ? { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', flexWrap: 'wrap' }
        : { flex: 1 },
}));

export default GoalCard;
