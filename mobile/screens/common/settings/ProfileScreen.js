import { profileInput } from '@damson/domain/schemas/accounts';
import { heightAsText, typedBirthYearIn, typedHeightIn } from '@damson/domain/schemas/profileForms';
import { useTranslation } from 'react-i18next';

import {
    BirthYearField,
    HealthNoteField,
    HeightFields,
    NameField,
    ProfileChoice,
} from '../../../components/account/profileFields';
import FieldFrame from '../../../components/form/FieldFrame';
import FormField from '../../../components/form/FormField';
import FormFooter from '../../../components/form/FormFooter';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import { useMe } from '../../../src/context/MeContext';
import useLeaveGuard from '../../../src/hooks/useLeaveGuard';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import { useUpdateProfile } from '../../../src/queries/profile';

const coachForm = profileInput.pick({ displayName: true });

const clientForm = units =>
    profileInput
        .pick({ displayName: true, goal: true, healthNote: true })
        .extend({ birthYear: typedBirthYearIn(new Date().getFullYear()), height: typedHeightIn(units) });

const ProfileScreen = () => {
    const { t } = useTranslation();
    const me = useMe();
    const isClient = me.role === 'client';
    const updateProfile = useUpdateProfile();

    const form = useSchemaForm({
        schema: isClient ? clientForm(me.units) : coachForm,
        defaultValues: {
            displayName: me.displayName,
            birthYear: String(me.birthYear ?? ''),
            height: heightAsText(me.heightCm),
            goal: me.goal,
            healthNote: me.healthNote ?? '',
        },
        onSubmit: async ({ height, ...fields }) => {
            // A height that she left alone would come back rounded from other units.
            await updateProfile({ ...fields, heightCm: dirtyFields.height ? height : undefined });
            leave();
        },
    });
    const { dirtyFields } = form.formState;
    const leave = useLeaveGuard(form.isDirty);

    return (
        <Screen title={t('settings.profile.title')} footer={<FormFooter form={form} />}>
            <ScrollBody>
                <FormField
                    form={form}
                    name="displayName"
                    as={NameField}
                    hint={isClient ? undefined : t('accounts.onboarding.coachName.lead')}
                />
                {isClient ? (
                    <>
                        <FormField form={form} name="birthYear" as={BirthYearField} />
                        <HeightFields form={form} units={me.units} />
                        <FieldFrame label={t('accounts.field.goal')}>
                            <ProfileChoice form={form} name="goal" />
                        </FieldFrame>
                        <FormField form={form} name="healthNote" as={HealthNoteField} />
                    </>
                ) : null}
            </ScrollBody>
        </Screen>
    );
};

export default ProfileScreen;
