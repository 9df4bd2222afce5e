import { useWindowDimensions, View } from 'react-native';

import SearchField from '../../components/form/SearchField';
import { SheetList } from '../../components/sheetBodies';
import { themedStyles } from '../../src/theme';

/** A search field over a list, for a Sheet with `scrolls={false}`. Other props go to the list. */
const SheetSearchList = ({ label, search, onSearch, ...list }) => {
    const styles = useStyles();
    // A steady height, so that the field stays put as the list narrows.
    const height = useWindowDimensions().height * 0.7;

    return (
        <View style={[styles.body, { height }]}>
            <SearchField label={label} value={search} onChange={onSearch} />
            <SheetList style={styles.list} {...list} />
        </View>
    );
};

const useStyles = themedStyles(({ size, space }) => ({
    body: {
        flexShrink: 1,
        width: '100%',
        maxWidth: size.content,
        alignSelf: 'center',
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
        gap: space.xs,
    },
    list: { flex: 1 },
}));

export default SheetSearchList;
