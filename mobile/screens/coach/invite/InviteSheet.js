import { useTranslation } from 'react-i18next';

import Loadable from '../../../components/Loadable';
import Sheet from '../../../components/Sheet';
import TaskButton from '../../../components/TaskButton';
import Text from '../../../components/Text';
import useTask from '../../../src/hooks/useTask';
import { useInvite, useRenewInvite } from '../../../src/queries/invite';
import InviteCode from './InviteCode';

const Invite = ({ code }) => {
    const { t } = useTranslation();
    const renewal = useTask(useRenewInvite().mutateAsync);

    return (
        <>
            <Text tone="soft">{t('accounts.invite.how')}</Text>
            <InviteCode code={code} />
            <TaskButton
                task={renewal}
                question={t('accounts.invite.renewQuestion', { returnObjects: true })}
                variant="plain"
                label={t('accounts.invite.renew')}
            />
        </>
    );
};

const InviteSheet = ({ onClose }) => {
    const { t } = useTranslation();
    const invite = useInvite();

    return (
        <Sheet title={t('accounts.invite.title')} onClose={onClose}>
            <Loadable of={invite}>{() => <Invite code={invite.data.code} />}</Loadable>
        </Sheet>
    );
};

export default InviteSheet;
