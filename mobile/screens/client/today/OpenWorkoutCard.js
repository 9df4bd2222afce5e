import { countSets } from '@damson/domain/openWorkout';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { Column, Inline } from '../../../components/layout';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { timeSince } from '../../../src/i18n/dates';
import { useOpenWorkoutId, useUnhurriedWorkout } from '../../../src/queries/openWorkout';
import { themedStyles } from '../../../src/theme';
import useEndWorkout from '../training/useEndWorkout';

const Standing = ({ workout }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday(useMe().id);
    const { discard } = useEndWorkout();
    const { done, total } = countSets(workout);
    const progress = t('training.setsLogged', { done, count: total });

    return (
        <Card style={styles.card}>
            <Column gap="xs">
                <Text variant="label" tone="primary">
                    {workout.date < today
                        ? t('training.open.leftOpen', { when: timeSince(workout.date, today) })
                        : t('training.open.inProgress')}
                </Text>
                <Text role="heading" variant="title">
                    {workout.title}
                </Text>
                <Text>{progress}</Text>
            </Column>
            <ProgressBar fraction={done / total} label={progress} />
            <Button
                icon="play"
                label={t('training.open.resume')}
                onPress={() =>
                    navigation.navigate('WorkoutPlayer', { workoutId: workout.scheduledWorkoutId })
                }
            />
            <Inline wrap>
                {done > 0 ? (
                    <Button
                        grow
                        variant="plain"
                        label={t('training.open.save')}
                        onPress={() => navigation.navigate('FinishWorkout')}
                    />
                ) : null}
                <Button grow variant="plain" label={t('training.open.discard')} onPress={discard} />
            </Inline>
        </Card>
    );
};

// It lies beneath the player, where a set must not wait for it.
const OpenWorkoutCard = () => {
    const workout = useUnhurriedWorkout();
    return useOpenWorkoutId() && workout ? <Standing workout={workout} /> : null;
};

const useStyles = themedStyles(({ colors, space }) => ({
    card: { borderWidth: 2, borderColor: colors.primary, paddingBottom: space.sm },
}));

export default OpenWorkoutCard;
