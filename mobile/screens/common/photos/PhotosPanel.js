import { firstName } from '@damson/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Icon from '../../../components/Icon';
import { Column, Inline } from '../../../components/layout';
import Loadable from '../../../components/Loadable';
import { ListBody } from '../../../components/screen/bodies';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { useDailyReadings } from '../../../src/queries/measurements';
import { useCheckIns } from '../../../src/queries/photos';
import { useRefreshClient } from '../../../src/queries/records';
import { useClient } from '../../../src/queries/roster';
import CheckInRow from './CheckInRow';

const Audience = ({ clientName }) => {
    const { t } = useTranslation();
    const { role, coachId } = useMe();
    const herAudience = coachId ? 'coached' : 'alone';

    return (
        <Inline>
            <Icon name="lock-closed" size={16} tone="soft" />
            <Text variant="detail" tone="soft">
                {t(`photos.audience.${role === 'coach' ? 'coach' : herAudience}`, { name: clientName })}
            </Text>
        </Inline>
    );
};

const PhotosPanel = ({ clientId }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const isMine = useMe().id === clientId;
    const name = firstName(useClient(clientId)?.displayName);
    const today = useToday(clientId);
    const refresh = useRefreshClient(clientId);
    const checkIns = useCheckIns(clientId);
    const weights = useDailyReadings(clientId, 'weight').items;
    const weightOn = useMemo(() => new Map(weights.map(({ date, value }) => [date, value])), [weights]);

    const add = {
        label: t('photos.add'),
        icon: 'camera',
        onPress: () => navigation.navigate('PhotoCheckIn'),
    };

    const header = (
        <Column>
            <Audience clientName={name} />
            {checkIns.items.length > 0 ? (
                <Inline wrap gap="md">
                    {isMine ? <Button grow {...add} /> : null}
                    <Button
                        grow
                        variant="tinted"
                        icon="git-compare-outline"
                        label={t('photos.compare.title')}
                        onPress={() => navigation.navigate('ComparePhotos', { clientId })}
                    />
                </Inline>
            ) : null}
        </Column>
    );

    const empty = isMine
        ? { title: t('photos.empty.title'), message: t('photos.empty.message'), action: add }
        : { title: t('photos.empty.coachTitle'), message: t('photos.empty.coachMessage', { name }) };

    // A tile fetches its picture when it mounts, so few rows are mounted beyond those in sight.
    return (
        <ListBody
            data={checkIns.items}
            keyExtractor={checkIn => checkIn.date}
            initialNumToRender={3}
            maxToRenderPerBatch={3}
            windowSize={3}
            onRefresh={refresh}
            ListHeaderComponent={header}
            ListEmptyComponent={
                <Loadable of={checkIns}>
                    <EmptyState icon="camera-outline" {...empty} />
                </Loadable>
            }
            renderItem={({ item }) => (
                <CheckInRow
                    clientId={clientId}
                    checkIn={item}
                    weightKg={weightOn.get(item.date)}
                    today={today}
                />
            )}
        />
    );
};

export default PhotosPanel;
