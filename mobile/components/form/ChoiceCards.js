import { View } from 'react-native';

import { themedStyles, useTheme } from '../../src/theme';
import Icon from '../Icon';
import IconTile from '../IconTile';
import { Column } from '../layout';
import Text from '../Text';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

/** One of `options`, each `{ value, label, detail?, icon? }`. `label` is spoken, not shown. */
const ChoiceCards = ({ label, error, options, value, onChange }) => {
    const styles = useStyles();
    const { isCramped } = useTheme();

    return (
        <FieldFrame error={error}>
            <Column role="radiogroup" aria-label={label} gap="sm">
                {options.map(option => {
                    const isChosen = option.value === value;
                    return (
                        <Touchable
                            key={option.value}
                            role="radio"
                            aria-checked={isChosen}
                            onPress={() => onChange(option.value)}
                            style={[styles.card, isChosen && styles.chosen]}
                        >
                            {option.icon && !isCramped ? <IconTile icon={option.icon} /> : null}
                            <View style={styles.words}>
                                <Text variant="row">{option.label}</Text>
                                {option.detail ? (
                                    <Text variant="detail" tone="soft">
                                        {option.detail}
                                    </Text>
                                ) : null}
                            </View>
                            <Icon
                                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                                size={26}
                                tone={isChosen ? 'primary' : 'outline'}
                            />
                        </Touchable>
                    );
                })}
            </Column>
        </FieldFrame>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
    card: {
        minHeight: size.row,
        padding: space.md,
        paddingLeft: space.lg,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        borderRadius: radius.card,
        borderWidth: 2,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
    words: { flex: 1 },
}));

export default ChoiceCards;
