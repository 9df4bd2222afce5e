import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Loadable from '../../../components/Loadable';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useRefreshClient } from '../../../src/queries/records';
import { useClient, useRoster } from '../../../src/queries/roster';
import { firstNameOf, nameOf } from '../clients/wording';
import ClientHeader from './ClientHeader';
import PainReport from './PainReport';
import PastWeek from './PastWeek';
import PlanPrompt from './PlanPrompt';
import PlanThisWeek from './PlanThisWeek';
import RecentNotes from './RecentNotes';
import RecordLinks from './RecordLinks';
import RemoveClientButton from './RemoveClientButton';
import UnreadMessages from './UnreadMessages';

const Overview = ({ client, onChat }) => {
    const { t } = useTranslation();
    return (
        <>
            <ClientHeader client={client} />
            {client.unseenPain ? <PainReport clientId={client.id} report={client.unseenPain} /> : null}
            <UnreadMessages clientId={client.id} onPress={onChat} />
            <PlanPrompt client={client} />
            <RecordLinks clientId={client.id} />
            <PastWeek client={client} />
            <PlanThisWeek clientId={client.id} />
            <RecentNotes client={client} />
            <Section title={t('coaching.client.health')}>
                <Card>
                    <Text tone={client.healthNote ? 'text' : 'soft'}>
                        {client.healthNote || t('coaching.client.noHealthNote')}
                    </Text>
                </Card>
            </Section>
            <RemoveClientButton client={client} />
        </>
    );
};

const ClientDetailScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { clientId } = route.params;
    const roster = useRoster();
    const client = useClient(clientId);
    const refreshClient = useRefreshClient(clientId);
    const openChat = () => navigation.navigate('Thread', { clientId }, { pop: true });

    const message = (
        <IconButton
            icon="chatbubble-ellipses-outline"
            tone="primary"
            label={t('coaching.client.message', { name: firstNameOf(client) })}
            onPress={openChat}
        />
    );

    return (
        <Screen title={client ? nameOf(client) : undefined} action={client ? message : null}>
            <ScrollBody onRefresh={() => Promise.all([roster.refetch(), refreshClient()])}>
                <Loadable of={roster}>
                    {client ? (
                        <Overview client={client} onChat={openChat} />
                    ) : (
                        <EmptyState
                            icon="person-remove-outline"
                            title={t('coaching.client.gone')}
                            message={t('coaching.client.goneDetail')}
                            action={{ label: t('coaching.client.backToList'), onPress: navigation.popToTop }}
                        />
                    )}
                </Loadable>
            </ScrollBody>
        </Screen>
    );
};

export default ClientDetailScreen;
