import { View } from 'react-native';

import { themedStyles } from '../src/theme';

/** `variant` is 'plain', 'tinted' or 'primary'. */
const Card = ({ variant = 'plain', style, ...props }) => {
    const styles = useStyles();
    return <View style={[styles.card, styles[variant], style]} {...props} />;
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
    card: { padding: space.lg, gap: space.md, borderRadius: radius.card, borderWidth: 1 },
    plain: { backgroundColor: colors.card, borderColor: colors.line },
    tinted: { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
    primary: { backgroundColor: colors.primary, borderColor: colors.primary, padding: space.xl },
}));

export default Card;
