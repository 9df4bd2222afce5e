import { codeInput, joinCoachInput } from '@damson/domain/schemas/accounts';
import { firstName } from '@damson/domain/text';
import { useTranslation } from 'react-i18next';

import { InviteCodeField, MailedCodeField } from '../../../components/account/credentialFields';
import ResendCode from '../../../components/account/ResendCode';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import FormField from '../../../components/form/FormField';
import { Column } from '../../../components/layout';
import Notice from '../../../components/Notice';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import { useServices } from '../../../src/context/ServicesContext';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import useTask from '../../../src/hooks/useTask';
import { useAccountActions, useUpdateProfile } from '../../../src/queries/profile';
import Step from './Step';
import { useOnboarding } from './useOnboarding';

const REMINDER_ICONS = {
    workouts: 'barbell-outline',
    habits: 'checkmark-circle-outline',
    rest: 'timer-outline',
};

const Joined = ({ coachName }) => {
    const { t } = useTranslation();
    return (
        <Step
            title={t('accounts.onboarding.joined.title')}
            lead={t('accounts.onboarding.joined.lead', { name: firstName(coachName) })}
        >
            <Card>
                <Column align="center">
                    <Avatar name={coachName} size={88} />
                    <Text variant="stat" align="center">
                        {coachName}
                    </Text>
                    <Pill tone="success" icon="checkmark" label={t('accounts.join.yourCoach')} />
                </Column>
            </Card>
        </Step>
    );
};

export const CoachStep = () => {
    const { t } = useTranslation();
    const { coachId, coachName } = useMe();
    const form = useSchemaForm({
        schema: joinCoachInput,
        defaultValues: { code: '' },
        onSubmit: useAccountActions().joinCoach,
    });

    return coachId ? (
        <Joined coachName={coachName} />
    ) : (
        <Step
            form={form}
            title={t('accounts.join.title')}
            lead={t('accounts.join.lead')}
            action={{ label: t('accounts.join.action') }}
            skipLabel={t('accounts.onboarding.noCode')}
        >
            <FormField
                form={form}
                name="code"
                as={InviteCodeField}
                hint={t('accounts.join.privacy')}
                onSubmitEditing={form.submit}
            />
        </Step>
    );
};

export const NotificationsStep = () => {
    const { t } = useTranslation();
    const { push } = useServices();
    const { next } = useOnboarding();
    const updateProfile = useUpdateProfile();

    const asking = useTask(async () => {
        const { token } = await push.register();
        if (token) {
            await updateProfile({ pushToken: token });
        }
        await next();
    });

    return (
        <Step
            title={t('accounts.onboarding.notifications.title')}
            lead={t('accounts.onboarding.notifications.lead')}
            action={{
                label: t('accounts.onboarding.notifications.action'),
                busy: asking.isRunning,
                onPress: asking.run,
            }}
            skipLabel={t('accounts.onboarding.notNow')}
        >
            <RowGroup>
                {Object.entries(REMINDER_ICONS).map(([kind, icon]) => (
                    <Row key={kind} icon={icon} title={t(`accounts.onboarding.notifications.${kind}`)} />
                ))}
            </RowGroup>
            <Notice message={asking.problem} />
        </Step>
    );
};

export const ConfirmStep = () => {
    const { t } = useTranslation();
    const { profile, next } = useOnboarding();
    const { confirmAddress, mailConfirmationCode } = useAccountActions();
    const form = useSchemaForm({
        schema: codeInput,
        defaultValues: { code: '' },
        onSubmit: input => confirmAddress(input).then(() => next()),
    });

    return (
        <Step
            form={form}
            title={t('accounts.confirm.title')}
            lead={t('accounts.confirm.lead', { email: profile.email })}
            action={{ label: t('accounts.confirm.action') }}
            skipLabel={t('accounts.onboarding.later')}
        >
            <FormField
                form={form}
                name="code"
                as={MailedCodeField}
                hint={t(`accounts.confirm.why.${profile.role}`)}
                onComplete={form.submit}
            />
            <ResendCode form={form} send={mailConfirmationCode} />
        </Step>
    );
};
