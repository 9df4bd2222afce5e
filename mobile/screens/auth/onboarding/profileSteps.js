import { profileInput } from '@damson/domain/schemas/accounts';
import { heightAsText, typedBirthYearIn, typedHeightIn } from '@damson/domain/schemas/profileForms';
import { UNIT_SYSTEMS } from '@damson/domain/units';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
    BirthYearField,
    HealthNoteField,
    HeightFields,
    NameField,
    ProfileChoice,
} from '../../../components/account/profileFields';
import FormField from '../../../components/form/FormField';
import { useMe } from '../../../src/context/MeContext';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import Step from './Step';
import { useOnboarding } from './useOnboarding';

const asking = field => profileInput.pick({ [field]: true }).required();

const unitsAndHeight = z
    .discriminatedUnion(
        'units',
        UNIT_SYSTEMS.map(units => z.object({ units: z.literal(units), height: typedHeightIn(units) })),
    )
    .transform(({ units, height }) => ({ units, heightCm: height }));

const useWording = topic => useTranslation().t(`accounts.onboarding.${topic}`, { returnObjects: true });

const useOneAnswer = field => {
    const { profile, next } = useOnboarding();
    return useSchemaForm({
        schema: asking(field),
        defaultValues: { [field]: profile[field] ?? '' },
        onSubmit: next,
    });
};

export const RoleStep = () => {
    const form = useOneAnswer('role');
    const { role } = useMe();
    return (
        <Step form={form} {...useWording('role')}>
            <ProfileChoice form={form} name="role" values={role ? [role] : undefined} />
        </Step>
    );
};

export const NameStep = () => {
    const { profile, isClient, next } = useOnboarding();
    const form = useSchemaForm({
        schema: asking('displayName').extend(
            isClient ? { birthYear: typedBirthYearIn(new Date().getFullYear()) } : {},
        ),
        defaultValues: { displayName: profile.displayName ?? '', birthYear: String(profile.birthYear ?? '') },
        onSubmit: next,
    });

    return (
        <Step form={form} {...useWording(isClient ? 'name' : 'coachName')}>
            <FormField
                form={form}
                name="displayName"
                as={NameField}
                enterKeyHint="next"
                onSubmitEditing={isClient ? () => form.setFocus('birthYear') : form.submit}
            />
            {isClient ? (
                <FormField form={form} name="birthYear" as={BirthYearField} onSubmitEditing={form.submit} />
            ) : null}
        </Step>
    );
};

export const UnitsStep = () => {
    const { profile, isClient, next } = useOnboarding();
    const form = useSchemaForm({
        schema: isClient ? unitsAndHeight : asking('units'),
        defaultValues: { units: profile.units, height: heightAsText(profile.heightCm) },
        onSubmit: next,
    });

    return (
        <Step form={form} {...useWording(isClient ? 'units' : 'coachUnits')}>
            <ProfileChoice form={form} name="units" />
            {isClient ? <HeightFields form={form} units={form.watch('units')} /> : null}
        </Step>
    );
};

export const GoalStep = () => {
    const form = useOneAnswer('goal');
    return (
        <Step form={form} {...useWording('goal')}>
            <ProfileChoice form={form} name="goal" />
        </Step>
    );
};

export const HealthStep = () => {
    const form = useOneAnswer('healthNote');
    return (
        <Step form={form} {...useWording('health')}>
            <FormField form={form} name="healthNote" as={HealthNoteField} />
        </Step>
    );
};
