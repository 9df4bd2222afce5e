import { useTranslation } from 'react-i18next';

import { PinnedHeader } from '../../components/screen/bodies';
import Screen from '../../components/screen/Screen';
import Segments from '../../components/Segments';
import { useMe } from '../../src/context/MeContext';
import BadgesPanel from '../common/badges/BadgesPanel';
import AddGoalButton from '../common/goals/AddGoalButton';
import GoalsPanel from '../common/goals/GoalsPanel';
import AddMeasurementButton from '../common/measurements/AddMeasurementButton';
import MeasurementsPanel from '../common/measurements/MeasurementsPanel';
import AddPhotosButton from '../common/photos/AddPhotosButton';
import PhotosPanel from '../common/photos/PhotosPanel';

const SEGMENTS = {
    measurements: { Panel: MeasurementsPanel, AddButton: AddMeasurementButton },
    photos: { Panel: PhotosPanel, AddButton: AddPhotosButton },
    goals: { Panel: GoalsPanel, AddButton: AddGoalButton },
    badges: { Panel: BadgesPanel },
};

const ProgressScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const clientId = useMe().id;
    const segment = route.params?.segment ?? 'measurements';
    const { Panel, AddButton } = SEGMENTS[segment];

    return (
        <Screen
            title={t('common.tab.Progress')}
            action={AddButton ? <AddButton clientId={clientId} /> : null}
        >
            <PinnedHeader>
                <Segments
                    label={t('common.tab.Progress')}
                    options={Object.keys(SEGMENTS).map(value => ({
                        value,
                        label: t(`common.progress.${value}`),
                    }))}
                    value={segment}
                    onChange={chosen => navigation.setParams({ segment: chosen })}
                />
            </PinnedHeader>
            <Panel clientId={clientId} />
        </Screen>
    );
};

export default ProgressScreen;
