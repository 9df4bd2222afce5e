import { countSets, stopTimers } from '@damson/domain/openWorkout';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import IconButton from '../../../../components/IconButton';
import Screen from '../../../../components/screen/Screen';
import { useMe } from '../../../../src/context/MeContext';
import { useServices } from '../../../../src/context/ServicesContext';
import { useClientExercises } from '../../../../src/queries/exercises';
import { useOpenWorkoutActions, useUnhurriedWorkout } from '../../../../src/queries/openWorkout';
import { usePersonalBests } from '../../../../src/queries/personalBests';
import { useRecentLogs } from '../../../../src/queries/workoutLogs';
import { useTheme } from '../../../../src/theme';
import useEndWorkout from '../useEndWorkout';
import Controls from './Controls';
import StepPage from './StepPage';

const currentIndexOf = workout => workout?.current;

const useKeepAwake = () => {
    const { keepAwake } = useServices();
    useFocusEffect(
        useCallback(() => {
            keepAwake.activate();
            return () => keepAwake.deactivate();
        }, [keepAwake]),
    );
};

/** The controls under her thumb answer a tap first, and the rest of the page follows. */
const Player = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isCramped } = useTheme();
    const clientId = useMe().id;
    const current = useUnhurriedWorkout(currentIndexOf);
    const { latest, change } = useOpenWorkoutActions();
    const exercises = useClientExercises(clientId).byId;
    const logs = useRecentLogs(clientId).items;
    const { bests } = usePersonalBests(clientId);
    const { discard } = useEndWorkout();
    useKeepAwake();

    const finish = () => {
        if (countSets(latest()).done === 0) {
            discard();
        } else {
            change(stopTimers);
            navigation.navigate('FinishWorkout');
        }
    };

    const controls = <Controls exercises={exercises} logs={logs} onFinish={finish} />;

    // With large text the controls would cover the screen, so they scroll with the page.
    return (
        <Screen
            title={t(isCramped ? 'training.player.shortPosition' : 'training.player.position', {
                number: current + 1,
                count: latest().steps.length,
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
            <StepPage
                exercises={exercises}
                logs={logs}
                bests={bests}
                change={change}
                controls={isCramped ? controls : null}
            />
        </Screen>
    );
};

export default Player;
