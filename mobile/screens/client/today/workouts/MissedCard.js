import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import { Inline } from '../../../../components/layout';
import { showProblem, showUndo } from '../../../../src/banners';
import { useWorkoutActions } from '../../../../src/queries/schedule';
import NoteCard from '../../../common/schedule/NoteCard';

const MissedCard = ({ workout }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { skip, restore } = useWorkoutActions(workout.clientId);

    const letGo = () =>
        skip(workout)
            .then(() =>
                showUndo(t('schedule.menu.skipped', { title: workout.title }), () => restore(workout)),
            )
            .catch(showProblem);

    return (
        <NoteCard
            icon="time-outline"
            tone="warning"
            title={workout.title}
            detail={t('schedule.today.missed')}
        >
            <Inline wrap>
                <Button
                    grow
                    variant="tinted"
                    label={t('schedule.menu.now')}
                    onPress={() =>
                        navigation.navigate('WorkoutPlayer', { workoutId: workout.id, start: true })
                    }
                />
                <Button grow variant="plain" label={t('schedule.menu.skipShort')} onPress={letGo} />
            </Inline>
        </NoteCard>
    );
};

export default MissedCard;
