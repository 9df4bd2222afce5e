import { MAIN_GOALS, ROLES } from '@damson/domain/schemas/accounts';
import { UNIT_SYSTEMS } from '@damson/domain/units';
import { useTranslation } from 'react-i18next';

import ChoiceCards from '../form/ChoiceCards';
import FormField from '../form/FormField';
import NumberField from '../form/NumberField';
import TextField from '../form/TextField';
import { Inline } from '../layout';

const CHOICES = { role: ROLES, units: UNIT_SYSTEMS, goal: MAIN_GOALS };

const ICONS = {
    client: 'barbell-outline',
    coach: 'people-outline',
    fat_loss: 'flame-outline',
    muscle: 'barbell-outline',
    tone: 'body-outline',
};

/** The cards for a form's `role`, `units` or `goal`. */
export const ProfileChoice = ({ form, name, values = CHOICES[name] }) => {
    const { t } = useTranslation();
    const options = values.map(value => ({
        value,
        icon: ICONS[value],
        ...t(`accounts.${name}.${value}`, { returnObjects: true }),
    }));
    return (
        <FormField
            form={form}
            name={name}
            as={ChoiceCards}
            label={t(`accounts.field.${name}`)}
            options={options}
        />
    );
};

export const NameField = props => (
    <TextField
        label={useTranslation().t('accounts.field.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...props}
    />
);

export const BirthYearField = props => {
    const { t } = useTranslation();
    return (
        <NumberField
            whole
            label={t('accounts.field.birthYear')}
            hint={t('accounts.field.birthYearHint')}
            {...props}
        />
    );
};

export const HealthNoteField = props => {
    const { t } = useTranslation();
    return (
        <TextField
            multiline
            label={t('accounts.field.healthNote')}
            hint={t('accounts.field.healthNoteHint')}
            {...props}
        />
    );
};

export const HeightFields = ({ form, units }) => {
    const { t } = useTranslation();
    return (
        <Inline wrap align="flex-start" gap="md">
            {(units === 'imperial' ? ['feet', 'inches'] : ['cm']).map(part => (
                <FormField
                    key={part}
                    grow
                    form={form}
                    name={`height.${part}`}
                    as={NumberField}
                    whole={part === 'feet'}
                    {...t(`accounts.height.${part}`, { returnObjects: true })}
                />
            ))}
        </Inline>
    );
};
