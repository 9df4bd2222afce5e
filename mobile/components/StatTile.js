import { View } from 'react-native';

import { themedStyles } from '../src/theme';
import Card from './Card';
import ProgressBar from './ProgressBar';
import Text from './Text';

/** A figure and what it counts. Tiles share a line inside `<Inline wrap align="stretch">`. */
const StatTile = ({ value, label, fraction, tone }) => {
    const styles = useStyles();
    return (
        <Card style={styles.tile}>
            <View accessible>
                <Text variant="stat">{value}</Text>
                <Text variant="detail" tone="soft">
                    {label}
                </Text>
            </View>
            {fraction === undefined ? null : <ProgressBar fraction={fraction} label={label} tone={tone} />}
        </Card>
    );
};

const useStyles = themedStyles(({ scale, space }) => ({
    tile: {
        flexGrow: 1,
        flexBasis: 88 * scale,
        padding: space.md,
        gap: space.sm,
        justifyContent: 'space-between',
    },
}));

export default StatTile;
