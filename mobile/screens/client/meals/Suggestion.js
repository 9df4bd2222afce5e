import { suggestFood } from '@damson/domain/foodSuggestion';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import { Column } from '../../../components/layout';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { MEAL_IDEAS } from '../../../src/foods';
import useTimeOfVisit from '../../../src/hooks/useTimeOfVisit';
import { joinDetails } from '../../../src/i18n/details';
import { themedStyles, useTheme } from '../../../src/theme';
import { describeBriefly, formatAmount } from '../../common/nutrition/wording';

const IdeasSheet = ({ suggestion: { slot, ideas }, date, onClose }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const sheet = useRef(null);
    const open = idea => navigation.navigate('MealEntry', { date, slot, ideaName: idea.name });

    return (
        <Sheet ref={sheet} title={t(`nutrition.suggestion.title.${slot}`)} onClose={onClose}>
            <Text tone="soft">{t('nutrition.suggestion.hint')}</Text>
            <RowGroup>
                {ideas.map(idea => (
                    <Row
                        key={idea.name}
                        title={idea.name}
                        detail={joinDetails(
                            describeBriefly(idea),
                            idea.isVegetarian && t('nutrition.suggestion.vegetarian'),
                        )}
                        onPress={() => sheet.current.close(() => open(idea))}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
};

const Suggestion = ({ day }) => {
    const styles = useStyles();
    const { isCramped } = useTheme();
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const suggestion = suggestFood({ ...day, time: useTimeOfVisit(), ideas: MEAL_IDEAS });
    if (!suggestion) {
        return null;
    }

    const {
        nutrient,
        left,
        isAtMost,
        ideas: [idea],
    } = suggestion;
    const isCovered = nutrient === 'proteinG' && Math.round(idea.proteinG) >= left;
    const gap = t(`nutrition.suggestion.${isAtMost ? 'atMost' : nutrient}`, {
        amount: formatAmount(left, nutrient),
    });
    const advice = t(`nutrition.suggestion.${isCovered ? 'covers' : 'adds'}`, {
        name: idea.name,
        amount: formatAmount(idea[nutrient], nutrient),
    });

    return (
        <>
            <Touchable onPress={() => setIsOpen(true)} style={styles.card}>
                {isCramped ? null : <Icon name="bulb-outline" size={24} tone="primary" />}
                <Column grow gap="xs">
                    <Text variant="strong">{gap}</Text>
                    <Text>{advice}</Text>
                </Column>
                <Icon name="chevron-forward" size={20} tone="soft" />
            </Touchable>
            {isOpen ? (
                <IdeasSheet suggestion={suggestion} date={day.date} onClose={() => setIsOpen(false)} />
            ) : null}
        </>
    );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
    card: {
        padding: space.lg,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        borderRadius: radius.card,
        backgroundColor: colors.primaryTint,
    },
}));

export default Suggestion;
