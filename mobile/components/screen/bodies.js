import { useState } from 'react';
import { FlatList, RefreshControl, ScrollView, View } from 'react-native';

import { themedStyles, useTheme } from '../../src/theme';

const usePullToRefresh = onRefresh => {
    const { colors } = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    const refresh = () => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
    };

    return (
        onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refresh}
                tintColor={colors.primary}
                colors={[colors.primary]}
                progressBackgroundColor={colors.raised}
            />
        )
    );
};

export const ScrollBody = ({ onRefresh, ...props }) => {
    const styles = useStyles();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={usePullToRefresh(onRefresh)}
            contentContainerStyle={[styles.content, styles.spaced]}
            {...props}
        />
    );
};

/** A FlatList, for what grows with her history. `joined` leaves no gaps, for RowSlices. */
export const ListBody = ({ onRefresh, joined, ...props }) => {
    const styles = useStyles();
    return (
        <FlatList
            keyboardShouldPersistTaps="handled"
            refreshControl={usePullToRefresh(onRefresh)}
            contentContainerStyle={[styles.content, !joined && styles.spaced]}
            ListHeaderComponentStyle={[styles.spaced, joined && styles.aboveRows]}
            {...props}
        />
    );
};

/** What stays put above a body, such as its segments. */
export const PinnedHeader = ({ children }) => {
    const styles = useStyles();
    return <View style={[styles.content, styles.spaced, styles.pinned]}>{children}</View>;
};

const useStyles = themedStyles(({ size, space }) => ({
    content: { width: '100%', maxWidth: size.content, alignSelf: 'center', padding: space.lg },
    spaced: { gap: space.md },
    aboveRows: { marginBottom: space.md },
    pinned: { paddingTop: space.md, paddingBottom: space.xs },
}));
