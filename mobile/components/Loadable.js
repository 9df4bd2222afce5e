import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { explain } from '../src/i18n/explain';
import { themedStyles } from '../src/theme';
import Card from './Card';
import EmptyState from './EmptyState';
import { Column } from './layout';

const Skeleton = () => {
    const styles = useStyles();
    const { t } = useTranslation();
    return (
        <Column accessible role="progressbar" aria-label={t('common.loading')}>
            {['55%', '70%', '45%'].map(width => (
                <Card key={width}>
                    <View style={[styles.bar, { width }]} />
                    <View style={styles.bar} />
                </Card>
            ))}
        </Column>
    );
};

/**
 * A skeleton or a failure with Retry, for as long as any query in `of` has nothing cached; then the
 * children. They may be a function, when they cannot be built without the data.
 */
const Loadable = ({ of, children }) => {
    const { t } = useTranslation();
    const queries = [of].flat();
    const failed = queries.filter(query => query.error && query.data === undefined);

    if (failed.length > 0) {
        const isOffline = failed[0].error.status === 0;
        return (
            <EmptyState
                icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
                title={t(isOffline ? 'common.loadFailed.offlineTitle' : 'common.loadFailed.title')}
                message={explain(failed[0].error)}
                action={{
                    label: t('common.retry'),
                    variant: 'tinted',
                    onPress: () => queries.forEach(query => query.refetch()),
                }}
            />
        );
    }
    if (queries.some(query => query.isLoading)) {
        return <Skeleton />;
    }
    return typeof children === 'function' ? children() : children;
};

const useStyles = themedStyles(({ colors, radius }) => ({
    bar: { height: 16, borderRadius: radius.round, backgroundColor: colors.sunken },
}));

export default Loadable;
