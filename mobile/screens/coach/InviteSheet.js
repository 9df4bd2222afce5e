import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Loadable from '../../components/Loadable';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useConfirm } from '../../src/hooks/useConfirm';
import useTask from '../../src/hooks/useTask';
import { useInvite, useRenewInvite } from '../../src/queries/invite';
import InviteCode from './InviteCode';

const Invite = ({ code }) => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const renewal = useRenewInvite();

    const renew = useTask(async () => {
        if (await confirm(t('accounts.invite.renewQuestion', { returnObjects: true }))) {
            await renewal.mutateAsync();
        }
    });

    return (
        <>
            <Text tone="soft">{t('accounts.invite.how')}</Text>
            <InviteCode code={code} />
            <Notice message={renew.problem} />
            <Button
                variant="plain"
                label={t('accounts.invite.renew')}
                busy={renewal.isPending}
                onPress={renew.run}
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
