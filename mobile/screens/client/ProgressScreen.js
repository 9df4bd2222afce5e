import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Prepared, PrepareInTurn } from '../../components/Prepared';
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
    measurements: { Panel: memo(MeasurementsPanel), AddButton: AddMeasurementButton },
    photos: { Panel: memo(PhotosPanel), AddButton: AddPhotosButton },
    goals: { Panel: memo(GoalsPanel), AddButton: AddGoalButton },
    badges: { Panel: memo(BadgesPanel) },
};

const ProgressScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const clientId = useMe().id;
    const linked = route.params?.segment;
    const [segment, setSegment] = useState(linked ?? 'measurements');
    const { AddButton } = SEGMENTS[segment];

    // Her own choice stays out of the route, where each change would render both navigators.
    useEffect(() => {
        if (linked) {
            setSegment(linked);
            navigation.setParams({ segment: undefined });
        }
    }, [linked, navigation]);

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
                    onChange={setSegment}
                />
            </PinnedHeader>
            <PrepareInTurn count={Object.keys(SEGMENTS).length}>
                {Object.entries(SEGMENTS).map(([name, { Panel }], turn) => (
                    <View
                        key={name}
                        aria-hidden={name !== segment}
                        style={name === segment ? styles.shown : styles.hidden}
                    >
                        <Prepared turn={turn} isShown={name === segment}>
                            <Panel clientId={clientId} />
                        </Prepared>
                    </View>
                ))}
            </PrepareInTurn>
        </Screen>
    );
};

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });

export default ProgressScreen;
