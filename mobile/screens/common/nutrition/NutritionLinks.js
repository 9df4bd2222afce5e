import { maySetTarget } from '@damson/domain/nutritionTargets';
import { dailyMean } from '@damson/domain/nutritionWeek';
import { firstName } from '@damson/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { useNutrition } from '../../../src/queries/nutrition';
import { describeBriefly } from './wording';

/** The ways to the seven days that are given, and to today's target. */
const NutritionLinks = ({ clientId, days }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const me = useMe();
    const today = useToday(clientId);
    const { target } = useNutrition(clientId, today).day;
    const [kcal, proteinG] = ['kcal', 'proteinG'].map(nutrient => dailyMean(days, nutrient, today).mean);

    const targetRow = maySetTarget(me, clientId)
        ? {
              title: t(target ? 'nutrition.target.title' : 'nutrition.target.set'),
              detail: target ? describeBriefly(target) : t('nutrition.target.setHint'),
              onPress: () => navigation.navigate('NutritionTarget', { clientId }),
          }
        : {
              title: t('nutrition.target.fromCoach', { name: firstName(me.coachName) }),
              detail: target ? describeBriefly(target) : t('nutrition.target.notYet'),
          };

    return (
        <RowGroup>
            <Row
                icon="bar-chart-outline"
                iconTone="accent"
                title={t('nutrition.week.title')}
                detail={
                    kcal === null
                        ? t('nutrition.nothingLogged')
                        : t('nutrition.week.average', { figures: describeBriefly({ kcal, proteinG }) })
                }
                onPress={() => navigation.navigate('NutritionWeek', { clientId, date: days.at(-1).date })}
            />
            <Row icon="pie-chart-outline" {...targetRow} />
        </RowGroup>
    );
};

export default NutritionLinks;
