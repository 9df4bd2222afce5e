import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import { useMe } from '../../../src/context/MeContext';
import { useServices } from '../../../src/context/ServicesContext';
import useIsNarrow from '../../../src/hooks/useIsNarrow';
import useSignOut from '../../../src/hooks/useSignOut';
import { useMembership } from '../../../src/queries/membership';
import { useUnsentWrites } from '../../../src/queries/writes';
import CoachSection from './CoachSection';
import ExportRow from './ExportRow';
import PasswordSheet from './PasswordSheet';
import PreferencesSection from './PreferencesSection';
import UnconfirmedNotice from './UnconfirmedNotice';

const MembershipRow = ({ onPress }) => {
    const { t } = useTranslation();
    const { data } = useMembership();
    const plan = data?.plans.find(({ id }) => id === data.planId);
    const detail = data && (plan?.name ?? t('settings.membership.none'));
    return (
        <Row icon="ribbon-outline" title={t('settings.membership.title')} detail={detail} onPress={onPress} />
    );
};

const UnsentRow = ({ onPress }) => {
    const { t } = useTranslation();
    const count = useUnsentWrites().length;
    return (
        <Row
            icon="cloud-upload-outline"
            title={t('settings.unsent.title')}
            detail={count === 0 ? t('settings.unsent.empty.title') : undefined}
            trailing={
                count > 0 ? <Pill tone="warning" label={t('settings.unsent.count', { count })} /> : null
            }
            onPress={onPress}
        />
    );
};

const SettingsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const isNarrow = useIsNarrow();
    const me = useMe();
    const { billing } = useServices();
    const signOut = useSignOut();
    const [isChangingPassword, setIsChangingPassword] = useState(false);

    const opening = route => () => navigation.navigate(route);

    return (
        <Screen title={t('common.settings')}>
            <ScrollBody>
                <RowGroup>
                    <Row
                        label={t('settings.profile.open', { name: me.displayName, email: me.email })}
                        leading={isNarrow ? null : <Avatar name={me.displayName} size={56} />}
                        title={me.displayName}
                        detail={me.email}
                        onPress={opening('Profile')}
                    />
                </RowGroup>
                <UnconfirmedNotice />
                <PreferencesSection />
                {me.role === 'client' ? <CoachSection /> : null}
                <Section title={t('settings.data')}>
                    <RowGroup>
                        <UnsentRow onPress={opening('UnsentChanges')} />
                        <ExportRow />
                    </RowGroup>
                </Section>
                <Section title={t('settings.account')}>
                    <RowGroup>
                        {billing ? <MembershipRow onPress={opening('Membership')} /> : null}
                        <Row
                            icon="key-outline"
                            title={t(me.hasPassword ? 'settings.password.change' : 'settings.password.set')}
                            onPress={() => setIsChangingPassword(true)}
                        />
                        <Row
                            icon="log-out-outline"
                            title={t('settings.signOut.action')}
                            chevron={false}
                            onPress={signOut}
                        />
                        <Row
                            icon="trash-outline"
                            tone="danger"
                            title={t('settings.deletion.title')}
                            onPress={opening('DeleteAccount')}
                        />
                    </RowGroup>
                </Section>
            </ScrollBody>
            {isChangingPassword ? <PasswordSheet onClose={() => setIsChangingPassword(false)} /> : null}
        </Screen>
    );
};

export default SettingsScreen;
