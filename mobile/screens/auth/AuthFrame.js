import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../components/IconButton';
import { Column, Inline } from '../../components/layout';
import Mark from '../../components/Mark';
import { PinnedHeader, ScrollBody } from '../../components/screen/bodies';
import Screen from '../../components/screen/Screen';
import Text from '../../components/Text';
import { themedStyles, useTheme } from '../../src/theme';

const BackButton = () => (
    <IconButton
        icon="chevron-back"
        label={useTranslation().t('common.back')}
        onPress={useNavigation().goBack}
    />
);

/** One topic on the way into the app, under the mark. `leading` replaces the back button. */
const AuthFrame = ({ title, lead, leading = <BackButton />, progress, footer, children }) => {
    const styles = useStyles();
    const { isCramped } = useTheme();
    const { t } = useTranslation();

    return (
        <Screen bare footer={footer}>
            <PinnedHeader>
                <Inline style={styles.bar}>
                    <View style={styles.side}>{leading}</View>
                    <Mark size={30} />
                    {isCramped ? null : (
                        <Text variant="section" tone="primary">
                            {t('common.appName')}
                        </Text>
                    )}
                    <View style={styles.side} />
                </Inline>
                {progress}
            </PinnedHeader>
            <ScrollBody>
                <Column gap="sm" style={styles.heading}>
                    <Text role="heading" variant={isCramped ? 'stat' : 'display'}>
                        {title}
                    </Text>
                    <Text tone="soft">{lead}</Text>
                </Column>
                <Column gap="lg">{children}</Column>
            </ScrollBody>
        </Screen>
    );
};

const useStyles = themedStyles(({ isCramped, space }) => ({
    bar: { marginHorizontal: -space.sm },
    side: { flexGrow: 1, flexBasis: isCramped ? 'auto' : 0, flexDirection: 'row' },
    heading: { marginBottom: space.sm },
}));

export default AuthFrame;
