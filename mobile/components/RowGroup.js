import { Children } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../src/theme';

/** One row's slice of the card, for a virtualised list that cannot wrap its rows in a RowGroup. */
export const RowSlice = ({ isFirst, isLast, children }) => {
    const styles = useStyles();
    return (
        <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
            <View style={isFirst ? null : styles.divided}>{children}</View>
        </View>
    );
};

/** A card of rows with lines between them. */
const RowGroup = ({ children, ...props }) => (
    <View {...props}>
        {Children.toArray(children).map((row, index, rows) => (
            <RowSlice key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
                {row}
            </RowSlice>
        ))}
    </View>
);

const useStyles = themedStyles(({ colors, radius, space }) => ({
    slice: {
        paddingHorizontal: space.lg,
        backgroundColor: colors.card,
        borderColor: colors.line,
        borderLeftWidth: 1,
        borderRightWidth: 1,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
    divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));

export default RowGroup;
