import { View } from 'react-native';

import { themedStyles } from '../src/theme';
import { RowSlice } from './RowGroup';
import Section from './Section';

/**
 * The row at `index` of a virtualised list in which neighbours with the same `groupOf(item)` share a card.
 * `headingOf(item)` gives the `{ title, note? }` above that card, or null.
 */
const GroupedRow = ({ items, index, groupOf, headingOf, children }) => {
    const styles = useStyles();
    const isOutside = other => !other || groupOf(other) !== groupOf(items[index]);
    const isFirst = isOutside(items[index - 1]);
    const heading = isFirst && headingOf(items[index]);

    return (
        <>
            {heading ? (
                <View style={[styles.heading, index > 0 && styles.later]}>
                    <Section {...heading} />
                </View>
            ) : null}
            <RowSlice isFirst={isFirst} isLast={isOutside(items[index + 1])}>
                {children}
            </RowSlice>
        </>
    );
};

const useStyles = themedStyles(({ space }) => ({
    heading: { paddingBottom: space.md },
    later: { paddingTop: space.md },
}));

export default GroupedRow;
