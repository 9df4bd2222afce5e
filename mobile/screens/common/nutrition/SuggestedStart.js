import { suggestTarget } from '@damson/domain/nutritionTargets';
import { firstName } from '@damson/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { Column } from '../../../components/layout';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import useUnits from '../../../src/hooks/useUnits';
import { useClient } from '../../../src/queries/roster';
import AddReadingsSheet from '../measurements/AddReadingsSheet';
import { describeMacros, formatAmount } from './wording';

const MissingFact = ({ client, fact }) => {
    const { t } = useTranslation();
    const [isWeighing, setIsWeighing] = useState(false);
    const isHers = useMe().id === client.id;
    const weigh = { label: t('nutrition.target.addWeight'), onPress: () => setIsWeighing(true) };

    return (
        <>
            <Notice
                tone="accent"
                icon="bulb-outline"
                message={t(isHers ? 'nutrition.target.needsYour' : 'nutrition.target.needsHer', {
                    name: firstName(client.displayName),
                    fact: t(`nutrition.target.fact.${fact}`),
                })}
                action={isHers && fact === 'weightKg' ? weigh : undefined}
            />
            {isWeighing ? (
                <AddReadingsSheet clientId={client.id} site="weight" onClose={() => setIsWeighing(false)} />
            ) : null}
        </>
    );
};

const SuggestedStart = ({ clientId, weightKg, onUse }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const client = useClient(clientId);
    const year = Number(useToday(clientId).slice(0, 4));
    if (!client) {
        return null;
    }

    const facts = { ...client, weightKg, age: year - client.birthYear };
    const missing = ['weightKg', 'heightCm', 'birthYear'].find(fact => !facts[fact]);
    if (missing) {
        return <MissingFact client={client} fact={missing} />;
    }

    const suggested = suggestTarget(facts);
    return (
        <Card>
            <Column accessible gap="xs">
                <Text variant="label" tone="primary">
                    {t('nutrition.target.suggested')}
                </Text>
                <Text variant="title">{formatAmount(suggested.kcal, 'kcal')}</Text>
                <Text>{describeMacros(suggested)}</Text>
                <Text variant="detail" tone="soft">
                    {t('nutrition.target.basis', {
                        context: client.goal,
                        weight: units.format(weightKg, 'mass'),
                        age: facts.age,
                    })}
                </Text>
            </Column>
            <Button variant="tinted" label={t('nutrition.target.use')} onPress={() => onUse(suggested)} />
        </Card>
    );
};

export default SuggestedStart;
