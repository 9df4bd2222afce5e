import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import { Inline } from '../../../components/layout';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { themedStyles } from '../../../src/theme';

const ICON_BY_ROUTE = {
    History: 'barbell-outline',
    ClientMeasurements: 'analytics-outline',
    ClientPhotos: 'images-outline',
    ClientGoals: 'flag-outline',
    ClientHabits: 'checkmark-circle-outline',
    ClientNutrition: 'restaurant-outline',
};

const RecordLinks = ({ clientId }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();

    return (
        <Inline wrap align="stretch">
            {Object.entries(ICON_BY_ROUTE).map(([route, icon]) => (
                <Touchable
                    key={route}
                    style={styles.link}
                    onPress={() => navigation.navigate(route, { clientId })}
                >
                    <Icon name={icon} tone="primary" />
                    <Text variant="label" tone="primary" align="center">
                        {t(`coaching.client.links.${route}`)}
                    </Text>
                </Touchable>
            ))}
        </Inline>
    );
};

const useStyles = themedStyles(({ colors, isCramped, radius, scale, size, space }) => ({
    link: {
        flexGrow: 1,
        flexBasis: 104 * scale,
        minHeight: size.control,
        paddingVertical: space.sm,
        flexDirection: isCramped ? 'row' : 'column',
        alignItems: 'center',
        justifyContent: 'center',
        gap: isCramped ? space.sm : 2,
        borderRadius: radius.control,
        backgroundColor: colors.primaryTint,
    },
}));

export default RecordLinks;
