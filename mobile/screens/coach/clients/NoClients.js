import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { useInvite } from '../../../src/queries/invite';
import InviteCode from '../InviteCode';

const NoClients = ({ onInvite }) => {
    const { t } = useTranslation();
    const { data: invite } = useInvite();

    return (
        <>
            <EmptyState
                icon="people-outline"
                title={t('coaching.list.empty')}
                message={t('coaching.list.emptyDetail')}
            />
            {invite ? <InviteCode code={invite.code} /> : null}
            <Button icon="share-outline" label={t('coaching.list.share')} onPress={onInvite} />
        </>
    );
};

export default NoClients;
