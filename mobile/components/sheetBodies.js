import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyFlatList, LegacyScrollView } from 'react-native-gesture-handler';

// The sheet library's own ScrollView and FlatList share a drag with their sheet through a prop that Gesture
// Handler 3 reads only on its legacy components. Without it the sheet takes every drag, and nothing scrolls.
const useSheetScrolling = () => ({
    ...useScrollHandlers(),
    bounces: false,
    keyboardShouldPersistTaps: 'handled',
});

export const SheetScrollView = props => <LegacyScrollView {...useSheetScrolling()} {...props} />;

/** A FlatList, for a Sheet with `scrolls={false}`. */
export const SheetList = props => <LegacyFlatList {...useSheetScrolling()} {...props} />;
