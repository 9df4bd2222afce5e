import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Loadable from '../../../components/Loadable';
import { useInvite } from '../../../src/queries/invite';
import InviteCode from '../invite/InviteCode';

const NoClients = () => {
    const { t } = useTranslation();
    const invite = useInvite();

    return (
        <>
            <EmptyState
                icon="people-outline"
                title={t('coaching.list.empty')}
                message={t('coaching.list.emptyDetail')}
            />
            <Loadable of={invite}>{() => <InviteCode code={invite.data.code} />}</Loadable>
        </>
    );
};

export default NoClients;
