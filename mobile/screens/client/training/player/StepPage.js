import { currentStep, goToStep, nextStepIndex } from '@damson/domain/openWorkout';
import { lastTimeOf } from '@damson/domain/workoutLogs';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import BelowFold from '../../../../components/BelowFold';
import Button from '../../../../components/Button';
import ExerciseMedia from '../../../../components/exercise/ExerciseMedia';
import Notice from '../../../../components/Notice';
import RowGroup from '../../../../components/RowGroup';
import { ScrollBody } from '../../../../components/screen/bodies';
import Section from '../../../../components/Section';
import Text from '../../../../components/Text';
import { useUnhurriedWorkout } from '../../../../src/queries/openWorkout';
import GentleNextStep from './GentleNextStep';
import SetList from './SetList';
import StepHeading from './StepHeading';
import StepsSheet, { StepRow } from './StepsSheet';

// Logging a set must not redraw the video.
const Media = memo(ExerciseMedia);

/** The exercise that she is on, and the way to the others. */
const StepPage = ({ exercises, logs, bests, change, controls }) => {
    const { t } = useTranslation();
    const workout = useUnhurriedWorkout();
    const [isListOpen, setIsListOpen] = useState(false);

    const step = currentStep(workout);
    const exercise = exercises.get(step.exerciseId);
    const shared = { step, exercise, exercises, change, lastTime: lastTimeOf(logs, step.exerciseId) };
    const next = nextStepIndex(workout);
    const goTo = index => change(open => goToStep(open, index));
    const showAll = { label: t('training.player.all'), onPress: () => setIsListOpen(true) };

    return (
        <>
            <ScrollBody key={`${workout.current}/${step.exerciseId}`}>
                {exercise ? <Media exercise={exercise} /> : null}
                <StepHeading {...shared} onOpenList={showAll.onPress} />
                {controls}
                <GentleNextStep {...shared} />
                {exercise?.cues ? <Text>{exercise.cues}</Text> : null}
                <Notice tone="primary" icon="chatbubble-ellipses-outline" message={step.item.note} />
                <SetList {...shared} workout={workout} bests={bests} />
                <BelowFold>
                    {next >= 0 && next !== workout.current ? (
                        <Section title={t('training.player.upNext')} action={showAll}>
                            <RowGroup>
                                <StepRow
                                    step={workout.steps[next]}
                                    exercises={exercises}
                                    onPress={() => goTo(next)}
                                />
                            </RowGroup>
                        </Section>
                    ) : (
                        <Button variant="plain" {...showAll} />
                    )}
                </BelowFold>
            </ScrollBody>
            {isListOpen ? (
                <StepsSheet
                    workout={workout}
                    exercises={exercises}
                    onChoose={goTo}
                    onClose={() => setIsListOpen(false)}
                />
            ) : null}
        </>
    );
};

export default StepPage;
