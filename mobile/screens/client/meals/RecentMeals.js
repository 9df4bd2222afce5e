import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { Column, Inline } from '../../../components/layout';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { describeBriefly } from '../../common/nutrition/wording';

const FEW = 3;
const MANY = 20;

/** A meal's name copies it into the form, and its button logs it as it is. */
const RecentMeals = ({ meals, onCopy, onLog }) => {
    const { t } = useTranslation();
    const [limit, setLimit] = useState(FEW);
    const toggle = {
        label: t(limit === FEW ? 'nutrition.recent.more' : 'nutrition.recent.fewer'),
        onPress: () => setLimit(limit === FEW ? MANY : FEW),
    };

    return meals.length === 0 ? null : (
        <Section title={t('nutrition.recent.title')} action={meals.length > FEW ? toggle : undefined}>
            <RowGroup>
                {meals.slice(0, limit).map(meal => (
                    <Inline key={meal.id}>
                        <Column grow>
                            <Row
                                title={meal.name}
                                detail={describeBriefly(meal)}
                                chevron={false}
                                onPress={() => onCopy(meal)}
                            />
                        </Column>
                        <Button
                            variant="plain"
                            label={t('nutrition.recent.log')}
                            spokenLabel={t('nutrition.recent.logMeal', { name: meal.name })}
                            onPress={() => onLog(meal)}
                        />
                    </Inline>
                ))}
            </RowGroup>
        </Section>
    );
};

export default RecentMeals;
