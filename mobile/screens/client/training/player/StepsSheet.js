import { hasSetsLeft, targetOf } from '@damson/domain/openWorkout';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Pill from '../../../../components/Pill';
import Sheet from '../../../../components/Sheet';
import { describeTarget } from '../../../../src/i18n/targets';
import ExerciseRow from '../../../common/training/ExerciseRow';

const Standing = ({ step, isCurrent }) => {
    const { t } = useTranslation();
    if (step.skipped) {
        return <Pill tone="soft" label={t('training.skipped')} />;
    }
    if (!hasSetsLeft(step)) {
        return <Pill tone="success" icon="checkmark" label={t('training.player.done')} />;
    }
    return isCurrent ? <Pill label={t('training.player.now')} /> : null;
};

export const StepRow = ({ step, exercises, isCurrent, onPress }) => {
    const { t } = useTranslation();
    const exercise = exercises.get(step.exerciseId);
    const detail =
        step.sets.length > 0
            ? t('training.setsLogged', { done: step.sets.length, count: step.setCount })
            : describeTarget({ ...step.item, ...targetOf(step, exercise) });

    return (
        <ExerciseRow
            exercise={exercise}
            detail={detail}
            trailing={<Standing step={step} isCurrent={isCurrent} />}
            onPress={onPress}
        />
    );
};

const StepsSheet = ({ workout, exercises, onChoose, onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);

    const choose = index => {
        onChoose(index);
        sheet.current.close();
    };

    return (
        <Sheet ref={sheet} title={t('training.player.all')} onClose={onClose}>
            <View>
                {workout.steps.map((step, index) => (
                    <StepRow
                        key={index}
                        step={step}
                        exercises={exercises}
                        isCurrent={index === workout.current}
                        onPress={() => choose(index)}
                    />
                ))}
            </View>
        </Sheet>
    );
};

export default StepsSheet;
