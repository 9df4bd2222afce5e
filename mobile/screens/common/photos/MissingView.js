import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useMe } from '../../../src/context/MeContext';
import { formatDate } from '../../../src/i18n/dates';
import { themedStyles } from '../../../src/theme';
import { viewInSentence } from './wording';

/** Fills a PhotoFrame. To the coach, a hidden photo looks just like one that was never taken. */
const MissingView = ({ clientId, date, view }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();
    const words = { view: viewInSentence(view), date: formatDate(date, 'withYear') };

    return useMe().id === clientId ? (
        <Touchable
            label={t('photos.addViewOn', words)}
            onPress={() => navigation.navigate('PhotoCheckIn', { date, view })}
            style={styles.slot}
        >
            <Icon name="add" size={26} tone="primary" />
            <Text variant="label" tone="primary" align="center">
                {t('photos.addView', words)}
            </Text>
        </Touchable>
    ) : (
        <View style={styles.slot}>
            <Text variant="caption" tone="soft" align="center">
                {t('photos.noView', words)}
            </Text>
        </View>
    );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
    slot: {
        flex: 1,
        padding: space.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
        borderWidth: 2,
        borderStyle: 'dashed',
        borderColor: colors.line,
    },
}));

export default MissingView;
