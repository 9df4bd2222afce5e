import { countSets, currentStep, goToStep, nextStepIndex, stopTimers } from '@damson/domain/openWorkout';
import { lastTimeOf } from '@damson/domain/workoutLogs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import ExerciseMedia from '../../../../components/exercise/ExerciseMedia';
import IconButton from '../../../../components/IconButton';
import Notice from '../../../../components/Notice';
import RowGroup from '../../../../components/RowGroup';
import { ScrollBody } from '../../../../components/screen/bodies';
import Screen from '../../../../components/screen/Screen';
import Section from '../../../../components/Section';
import Text from '../../../../components/Text';
import { useMe } from '../../../../src/context/MeContext';
import { useServices } from '../../../../src/context/ServicesContext';
import { useClientExercises } from '../../../../src/queries/exercises';
import { useRecentLogs } from '../../../../src/queries/workoutLogs';
import { useTheme } from '../../../../src/theme';
import useEndWorkout from '../useEndWorkout';
import Controls from './Controls';
import GentleNextStep from './GentleNextStep';
import SetList from './SetList';
import StepHeading from './StepHeading';
import StepsSheet, { StepRow } from './StepsSheet';

// Logging a set must not redraw the video.
const Media = memo(ExerciseMedia);

const useKeepAwake = () => {
    const { keepAwake } = useServices();
    useFocusEffect(
        useCallback(() => {
            keepAwake.activate();
            return () => keepAwake.deactivate();
        }, [keepAwake]),
    );
};

const Player = ({ workout, change }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isCramped } = useTheme();
    const clientId = useMe().id;
    const exercises = useClientExercises(clientId).byId;
    const logs = useRecentLogs(clientId).items;
    const { discard } = useEndWorkout();
    const [isListOpen, setIsListOpen] = useState(false);
    useKeepAwake();

    const step = currentStep(workout);
    const exercise = exercises.get(step.exerciseId);
    const lastTime = useMemo(() => lastTimeOf(logs, step.exerciseId), [logs, step.exerciseId]);
    const next = nextStepIndex(workout);
    const goTo = index => change(open => goToStep(open, index));
    const openList = () => setIsListOpen(true);

    const finish = () => {
        if (countSets(workout).done === 0) {
            discard();
        } else {
            change(stopTimers);
            navigation.navigate('FinishWorkout');
        }
    };

    const shared = { step, exercise, lastTime, change };
    // With large text the controls would cover the screen, so they scroll with the rest.
    const controls = <Controls {...shared} workout={workout} onFinish={finish} />;

    return (
        <Screen
            title={t(isCramped ? 'training.player.shortPosition' : 'training.player.position', {
                number: workout.current + 1,
                count: workout.steps.length,
            })}
            leading={
                <IconButton
                    icon="chevron-down"
                    label={t('training.player.leave')}
                    onPress={navigation.goBack}
                />
            }
            action={<Button variant="plain" label={t('training.player.finish')} onPress={finish} />}
            footer={isCramped ? null : controls}
        >
            <ScrollBody key={`${workout.current}/${step.exerciseId}`}>
                {exercise ? <Media exercise={exercise} /> : null}
                <StepHeading {...shared} exercises={exercises} onOpenList={openList} />
                {isCramped ? controls : null}
                {exercise?.cues ? <Text>{exercise.cues}</Text> : null}
                <Notice tone="primary" icon="chatbubble-ellipses-outline" message={step.item.note} />
                <GentleNextStep {...shared} />
                <SetList {...shared} workout={workout} exercises={exercises} />
                {next >= 0 && next !== workout.current ? (
                    <Section
                        title={t('training.player.upNext')}
                        action={{ label: t('training.player.all'), onPress: openList }}
                    >
                        <RowGroup>
                            <StepRow
                                step={workout.steps[next]}
                                exercises={exercises}
                                onPress={() => goTo(next)}
                            />
                        </RowGroup>
                    </Section>
                ) : (
                    <Button variant="plain" label={t('training.player.all')} onPress={openList} />
                )}
            </ScrollBody>
            {isListOpen ? (
                <StepsSheet
                    workout={workout}
                    exercises={exercises}
                    onChoose={goTo}
                    onClose={() => setIsListOpen(false)}
                />
            ) : null}
        </Screen>
    );
};

export default Player;
