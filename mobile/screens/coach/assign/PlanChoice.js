import { useTranslation } from 'react-i18next';

import ChoiceCards from '../../../components/form/ChoiceCards';
import Section from '../../../components/Section';
import { describePlan } from '../library/plans/wording';

/** Folds down to the chosen plan, so that the dates come into view. */
const PlanChoice = ({ plans, plan, onChange }) => {
    const { t } = useTranslation();
    const change = { label: t('coaching.assign.changePlan'), onPress: () => onChange(null) };
    const options = (plan ? [plan] : plans).map(each => ({
        value: each.id,
        label: each.title,
        detail: describePlan(each),
    }));

    return (
        <Section title={t('coaching.assign.plan')} action={plan && plans.length > 1 ? change : undefined}>
            <ChoiceCards
                label={t('coaching.assign.plan')}
                options={options}
                value={plan?.id}
                onChange={onChange}
            />
        </Section>
    );
};

export default PlanChoice;
