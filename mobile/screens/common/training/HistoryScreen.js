import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { PinnedHeader } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Segments from '../../../components/Segments';
import { useMe } from '../../../src/context/MeContext';
import LogActivitySheet from '../../client/training/LogActivitySheet';
import LoggedExercises from './LoggedExercises';
import LogList from './LogList';

const PANELS = { workouts: LogList, exercises: LoggedExercises };

const HistoryScreen = ({ route }) => {
    const { clientId } = route.params;
    const { t } = useTranslation();
    const isHers = useMe().id === clientId;
    const [panel, setPanel] = useState('workouts');
    const [isLogging, setIsLogging] = useState(false);
    const Panel = PANELS[panel];
    const logActivity = isHers
        ? { label: t('training.activity.title'), onPress: () => setIsLogging(true) }
        : null;

    return (
        <Screen
            clientId={clientId}
            title={t('training.history.title')}
            action={isHers ? <IconButton variant="filled" icon="add" {...logActivity} /> : null}
        >
            <PinnedHeader>
                <Segments
                    label={t('training.history.show')}
                    options={Object.keys(PANELS).map(value => ({
                        value,
                        label: t(`training.history.${value}`),
                    }))}
                    value={panel}
                    onChange={setPanel}
                />
            </PinnedHeader>
            <Panel clientId={clientId} logActivity={logActivity} />
            {isLogging ? <LogActivitySheet onClose={() => setIsLogging(false)} /> : null}
        </Screen>
    );
};

export default HistoryScreen;
