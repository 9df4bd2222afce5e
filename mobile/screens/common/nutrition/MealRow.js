import { useTranslation } from 'react-i18next';

import { Column, Inline } from '../../../components/layout';
import PrivateImage from '../../../components/media/PrivateImage';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import UnsentPill from '../../../components/UnsentPill';
import { formatTime } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { describeOrigin } from '../../../src/i18n/readings';
import { themedStyles } from '../../../src/theme';
import { describeMacro, formatAmount } from './wording';

const MealRow = ({ meal, onPress }) => {
    const styles = useStyles();
    const { t } = useTranslation();

    // The photo is beside the row and not in it, since it turns into a button of its own when it fails.
    return (
        <Inline gap="md">
            {meal.photoPath ? (
                <PrivateImage
                    bare
                    path={meal.photoPath}
                    label={t('nutrition.photo.of', { name: meal.name })}
                    style={styles.photo}
                    onPress={onPress}
                />
            ) : null}
            <Column grow>
                <Row
                    title={meal.name}
                    detail={joinDetails(
                        meal.time && formatTime(meal.time),
                        describeMacro(meal, 'proteinG'),
                        describeOrigin(meal),
                        meal.note && t('nutrition.hasNote'),
                    )}
                    trailing={
                        <Column gap="xs" style={styles.figure}>
                            <Text variant="strong">{formatAmount(meal.kcal, 'kcal')}</Text>
                            {meal.pending ? <UnsentPill write={meal.pending} /> : null}
                        </Column>
                    }
                    chevron={false}
                    onPress={onPress}
                />
            </Column>
        </Inline>
    );
};

const useStyles = themedStyles(({ isCramped, radius }) => ({
    photo: { width: 52, height: 52, borderRadius: radius.control },
    figure: { alignItems: isCramped ? 'flex-start' : 'flex-end' },
}));

export default MealRow;
