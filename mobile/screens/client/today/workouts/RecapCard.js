import { wasCutShort } from '@damson/domain/assignments';
import { sumBy } from '@damson/domain/lists';
import { formatNumber } from '@damson/domain/numbers';
import { minutesOf } from '@damson/domain/workoutLogs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../../components/Card';
import { Inline } from '../../../../components/layout';
import Text from '../../../../components/Text';
import NoteCard from '../../../common/schedule/NoteCard';

const Figure = ({ value, label }) => (
    <View accessible>
        <Text variant="stat" tone="primary">
            {value}
        </Text>
        <Text variant="detail" tone="soft">
            {label}
        </Text>
    </View>
);

const RecapCard = ({ plan }) => {
    const { t } = useTranslation();
    const { title, workouts, completedCount, totalCount } = plan;
    const logged = workouts.filter(workout => workout.log);
    const weeks = new Set(logged.map(workout => workout.week)).size;
    const minutes = sumBy(logged, workout => minutesOf(workout.log));

    if (completedCount === 0) {
        return (
            <NoteCard
                icon="flag-outline"
                title={t('schedule.recap.ended', { title })}
                detail={t('schedule.recap.next')}
            />
        );
    }
    return (
        <NoteCard
            icon="ribbon-outline"
            tone="success"
            title={t(wasCutShort(plan) ? 'schedule.recap.ended' : 'schedule.recap.finished', { title })}
            detail={t('schedule.recap.next')}
        >
            <Card variant="tinted">
                <Inline spread wrap gap="lg">
                    <Figure
                        value={t('schedule.week.tally', { done: completedCount, total: totalCount })}
                        label={t('schedule.recap.workouts', { count: totalCount })}
                    />
                    <Figure value={formatNumber(weeks)} label={t('schedule.recap.weeks', { count: weeks })} />
                    <Figure
                        value={formatNumber(minutes)}
                        label={t('schedule.recap.minutes', { count: minutes })}
                    />
                </Inline>
            </Card>
        </NoteCard>
    );
};

export default RecapCard;
