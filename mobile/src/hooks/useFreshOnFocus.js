import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Gives `query` back, and fetches it again whenever the screen comes to the front. */
const useFreshOnFocus = query => {
    const { refetch } = query;
    useFocusEffect(
        useCallback(() => {
            refetch({ cancelRefetch: false });
        }, [refetch]),
    );
    return query;
};

export default useFreshOnFocus;
