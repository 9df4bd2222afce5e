import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../src/context/AccountContext';
import { useMe } from '../../src/context/MeContext';
import useIsOnline from '../../src/hooks/useIsOnline';
import useObservable from '../../src/hooks/useObservable';
import { themedStyles } from '../../src/theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const OfflineLine = () => {
    const { t } = useTranslation();
    const count = useObservable(useAccount().outbox, writes => writes.length);
    const idle = useMe().role === 'coach' ? 'common.sync.offlineCoach' : 'common.sync.offline';

    return (
        <View aria-live="polite" style={useStyles().line}>
            <Icon name="cloud-offline-outline" size={16} tone="soft" />
            <Text variant="caption" tone="soft">
                {t(count > 0 ? 'common.sync.waiting' : idle, { count })}
            </Text>
        </View>
    );
};

/** Silent while all is well. */
const SyncStatus = () => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();
    const isReviewing = useRoute().name === 'UnsentChanges';
    const isOnline = useIsOnline();
    const refused = useObservable(
        useAccount().outbox,
        writes => writes.filter(write => write.refusal).length,
    );

    if (refused > 0 && !isReviewing) {
        return (
            <Touchable
                onPress={() => navigation.navigate('UnsentChanges')}
                style={[styles.line, styles.refused]}
            >
                <Icon name="alert-circle" size={18} tone="warning" />
                <Text variant="label" tone="warning">
                    {t('common.sync.refused', { count: refused })}
                </Text>
            </Touchable>
        );
    }
    return isOnline ? null : <OfflineLine />;
};

const useStyles = themedStyles(({ colors, size, space, tint }) => ({
    line: {
        paddingHorizontal: space.lg,
        paddingVertical: 6,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        backgroundColor: colors.sunken,
    },
    refused: { minHeight: size.target, backgroundColor: tint('warning') },
}));

export default SyncStatus;
