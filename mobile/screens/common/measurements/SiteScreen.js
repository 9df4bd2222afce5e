import { formatNumber } from '@damson/domain/numbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Loadable from '../../../components/Loadable';
import Notice from '../../../components/Notice';
import { ListBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { useListedReadings } from '../../../src/queries/measurements';
import ReplyButton from '../chat/ReplyButton';
import GoalCelebration from '../goals/GoalCelebration';
import AddMeasurementButton from './AddMeasurementButton';
import EditReadingSheet from './EditReadingSheet';
import ReadingRow from './ReadingRow';
import SiteCard from './SiteCard';

const SiteScreen = ({ route }) => {
    const { clientId, site } = route.params;
    const { t } = useTranslation();
    const today = useToday(clientId);
    const isOwn = useMe().id === clientId;
    const readings = useListedReadings(clientId, site);
    const [editing, setEditing] = useState(null);

    const title = t(`measurements.site.${site}`);
    const count = readings.items.length;

    const header = (
        <>
            <SiteCard clientId={clientId} site={site} />
            <Notice
                tone="primary"
                icon="bulb-outline"
                message={t(`measurements.about.${site}`, { defaultValue: '' })}
            />
            <Section
                title={t('measurements.readings')}
                note={readings.isPartial ? null : formatNumber(count)}
            />
        </>
    );

    return (
        <Screen
            clientId={clientId}
            title={title}
            action={
                isOwn ? (
                    <AddMeasurementButton clientId={clientId} site={site} />
                ) : (
                    <ReplyButton
                        clientId={clientId}
                        subject={t('measurements.replySubjectSite', { site: title.toLowerCase() })}
                    />
                )
            }
        >
            <ListBody
                joined
                data={readings.items}
                initialNumToRender={3}
                maxToRenderPerBatch={6}
                windowSize={7}
                onRefresh={readings.refetch}
                ListHeaderComponent={count > 0 ? header : null}
                ListEmptyComponent={
                    <Loadable of={readings}>
                        <EmptyState
                            icon="analytics-outline"
                            title={t('measurements.empty.siteTitle')}
                            message={t(isOwn ? 'measurements.empty.site' : 'measurements.empty.coached')}
                        />
                    </Loadable>
                }
                renderItem={({ item, index }) => (
                    <ReadingRow
                        reading={item}
                        today={today}
                        isFirst={index === 0}
                        isLast={index === count - 1}
                        onEdit={isOwn ? setEditing : null}
                    />
                )}
            />
            {editing ? (
                <EditReadingSheet clientId={clientId} reading={editing} onClose={() => setEditing(null)} />
            ) : null}
            {isOwn ? <GoalCelebration /> : null}
        </Screen>
    );
};

export default SiteScreen;
