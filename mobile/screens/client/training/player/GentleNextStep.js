import { gentleNextStep } from '@damson/domain/loads';
import { aimFor, targetOf } from '@damson/domain/openWorkout';
import { useTranslation } from 'react-i18next';

import Notice from '../../../../components/Notice';
import useUnits from '../../../../src/hooks/useUnits';
import { describeSet } from '../../../common/training/wording';

/** Offered until her first set, and not for an exercise that she chose for being easier. */
const GentleNextStep = ({ step, exercise, lastTime, change }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const isUntouched =
        step.sets.length === 0 && !step.aim && !step.skipped && step.exerciseId === step.item.exerciseId;
    const aim = isUntouched && gentleNextStep(targetOf(step, exercise), lastTime, units.system);

    return aim ? (
        <Notice
            tone="accent"
            icon="trending-up"
            message={t('training.nextStep.message')}
            action={{
                label: t('training.nextStep.take', { set: describeSet(aim, units) }),
                onPress: () => change(open => aimFor(open, aim)),
            }}
        />
    ) : null;
};

export default GentleNextStep;
