import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { joinDetails } from '../../../src/i18n/details';
import { themedStyles } from '../../../src/theme';

/** `mark` is 'ticked', 'current' or 'plain'. */
const SetRow = ({ number, mark = 'plain', title, detail, isBest, onPress }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const best = isBest ? t('training.best.new') : null;

    const disc = (
        <View style={[styles.disc, styles[mark]]}>
            {mark === 'ticked' ? (
                <Icon name="checkmark" size={20} tone="card" />
            ) : (
                <Text variant="label" tone={mark === 'current' ? 'onPrimary' : 'primary'}>
                    {number}
                </Text>
            )}
        </View>
    );
    const summary = joinDetails(title, best, detail);

    return (
        <Row
            leading={disc}
            title={title}
            detail={detail}
            trailing={best ? <Pill icon="trophy" tone="warning" label={best} /> : null}
            chevron={false}
            {...(onPress
                ? { onPress, label: t('training.set.spoken', { number, summary }) }
                : { accessible: true })}
        />
    );
};

const useStyles = themedStyles(({ colors, radius, scale }) => ({
    disc: {
        width: 20 + 12 * scale,
        height: 20 + 12 * scale,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
    ticked: { backgroundColor: colors.success },
    current: { backgroundColor: colors.primary },
    plain: { backgroundColor: colors.primaryTint },
}));

export default memo(SetRow);
