import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMe } from '../../src/context/MeContext';
import useIsNarrow from '../../src/hooks/useIsNarrow';
import { useClient } from '../../src/queries/roster';
import { themedStyles, useTheme } from '../../src/theme';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import useIsInTabs from './useIsInTabs';

const DefaultLeading = () => {
    const styles = useStyles();
    const navigation = useNavigation();
    const me = useMe();
    const { t } = useTranslation();

    return useIsInTabs() ? (
        <Touchable
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
            style={styles.avatar}
        >
            <Avatar name={me.displayName} />
        </Touchable>
    ) : (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
    );
};

const Owner = ({ clientId }) => {
    const name = useClient(clientId)?.displayName;
    return useMe().id !== clientId && name ? (
        <Text variant="caption" tone="soft" align="center" numberOfLines={1}>
            {name}
        </Text>
    ) : null;
};

const TopBar = ({ title, clientId, leading = <DefaultLeading />, action }) => {
    const styles = useStyles();
    const { isCramped } = useTheme();
    const controls = [styles.controls, !useIsNarrow() && styles.roomy];
    return (
        <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
            <View style={styles.side}>
                <View style={controls}>{leading}</View>
            </View>
            <View style={styles.titles}>
                {title ? (
                    <Text
                        role="heading"
                        variant={isCramped ? 'label' : 'section'}
                        align="center"
                        numberOfLines={1}
                    >
                        {title}
                    </Text>
                ) : null}
                {clientId ? <Owner clientId={clientId} /> : null}
            </View>
            <View style={[styles.side, styles.end]}>
                <View style={[controls, styles.end]}>{action}</View>
            </View>
        </View>
    );
};

const useStyles = themedStyles(({ colors, size, space }) => ({
    bar: {
        paddingHorizontal: space.sm,
        flexDirection: 'row',
        alignItems: 'center',
        backgroundColor: colors.card,
        borderBottomWidth: 1,
        borderBottomColor: colors.line,
    },
    side: { flexGrow: 1, flexDirection: 'row' },
    // Equal sides centre the title, and a wider one pushes it along.
    controls: {
        minHeight: 58,
        minWidth: size.target + space.sm,
        flexDirection: 'row',
        alignItems: 'center',
    },
    roomy: { minWidth: 88 },
    titles: { flexShrink: 1 },
    end: { justifyContent: 'flex-end' },
    avatar: { paddingVertical: space.xs, paddingHorizontal: space.sm },
}));

export default TopBar;
