import { energyOf } from '@damson/domain/nutritionTargets';
import { targetForm } from '@damson/domain/schemas/nutrition';
import { useTranslation } from 'react-i18next';

import FormFooter from '../../../components/form/FormFooter';
import { Column } from '../../../components/layout';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Text from '../../../components/Text';
import { showDone } from '../../../src/banners';
import useLeaveGuard from '../../../src/hooks/useLeaveGuard';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import useToday from '../../../src/hooks/useToday';
import { useRecentReadings } from '../../../src/queries/measurements';
import { useNutrition, useSetTarget } from '../../../src/queries/nutrition';
import FigureFields from './FigureFields';
import { figuresFromText, figuresToText, fillIn } from './figures';
import SuggestedStart from './SuggestedStart';
import { formatAmount } from './wording';

const NutritionTargetScreen = ({ route }) => {
    const { clientId } = route.params;
    const { t } = useTranslation();
    const { target } = useNutrition(clientId, useToday(clientId)).day;
    const readings = useRecentReadings(clientId);
    const setTarget = useSetTarget(clientId);

    const form = useSchemaForm({
        schema: targetForm,
        defaultValues: figuresToText(target),
        onSubmit: async figures => {
            await setTarget(figures, target);
            leave();
            showDone(t('nutrition.target.saved'));
        },
    });
    const leave = useLeaveGuard(form.isDirty);
    const energy = energyOf(figuresFromText(form.watch()));

    return (
        <Screen
            clientId={clientId}
            title={t('nutrition.target.title')}
            footer={<FormFooter form={form} label={t('nutrition.target.save')} />}
        >
            <ScrollBody>
                <Column gap="lg">
                    {readings.isLoading || readings.error ? null : (
                        <SuggestedStart
                            clientId={clientId}
                            weightKg={readings.daily.weight.at(-1)?.value}
                            onUse={suggested => fillIn(form, figuresToText(suggested))}
                        />
                    )}
                    <FigureFields
                        form={form}
                        hint={
                            energy > 0
                                ? t('nutrition.target.addsUp', { amount: formatAmount(energy, 'kcal') })
                                : null
                        }
                    />
                    <Text tone="soft">{t('nutrition.target.fromToday')}</Text>
                </Column>
            </ScrollBody>
        </Screen>
    );
};

export default NutritionTargetScreen;
