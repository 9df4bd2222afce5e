import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import Loadable from '../../../components/Loadable';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import useFreshOnFocus from '../../../src/hooks/useFreshOnFocus';
import { useRoster } from '../../../src/queries/roster';
import InviteSheet from '../invite/InviteSheet';
import NoClients from './NoClients';
import Roster from './Roster';

const ClientListScreen = () => {
    const { t } = useTranslation();
    const roster = useFreshOnFocus(useRoster());
    const [isInviting, setIsInviting] = useState(false);

    return (
        <Screen
            title={t('common.tab.Clients')}
            action={
                <IconButton
                    icon="person-add-outline"
                    tone="primary"
                    label={t('accounts.invite.title')}
                    onPress={() => setIsInviting(true)}
                />
            }
        >
            {roster.data?.length > 0 ? (
                <Roster clients={roster.data} onRefresh={roster.refetch} />
            ) : (
                <ScrollBody onRefresh={roster.refetch}>
                    <Loadable of={roster}>
                        <NoClients />
                    </Loadable>
                </ScrollBody>
            )}
            {isInviting ? <InviteSheet onClose={() => setIsInviting(false)} /> : null}
        </Screen>
    );
};

export default ClientListScreen;
