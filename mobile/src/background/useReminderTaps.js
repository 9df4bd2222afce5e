import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMe } from '../context/MeContext';
import { useServices } from '../context/ServicesContext';

const useReminderTaps = () => {
    const { push } = useServices();
    const navigation = useNavigation();
    const clientId = useMe().id;

    useEffect(
        () =>
            push?.onOpen(({ kind, refId }) =>
                kind === 'habit'
                    ? navigation.navigate('Habit', { clientId, habitId: refId })
                    : navigation.navigate('WorkoutPlayer', { workoutId: refId }, { pop: true }),
            ),
        [push, navigation, clientId],
    );
};

export default useReminderTaps;
