import { marksOf } from '@damson/domain/bests';
import { formatNumber } from '@damson/domain/numbers';
import { firstName } from '@damson/domain/text';
import { minutesOf } from '@damson/domain/workoutLogs';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import IconTile from '../../../components/IconTile';
import { Column, Inline } from '../../../components/layout';
import Medal from '../../../components/Medal';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import StatTile from '../../../components/StatTile';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useUnits from '../../../src/hooks/useUnits';
import { useBadgesOfLog } from '../../../src/queries/workoutBadges';
import { useWorkoutLog } from '../../../src/queries/workoutLogs';
import { themedStyles } from '../../../src/theme';
import { describeBest, nameLog } from '../../common/training/wording';

const Totals = ({ log }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const minutes = minutesOf(log);
    const lifted = units.convert(marksOf(log.sets).max_volume, 'mass');

    return (
        <Inline wrap align="stretch">
            <StatTile value={minutes} label={t('training.summary.minutes', { count: minutes })} />
            <StatTile
                value={log.sets.length}
                label={t('training.summary.sets', { count: log.sets.length })}
            />
            {lifted > 0 ? (
                <StatTile
                    value={formatNumber(lifted)}
                    label={t('training.summary.lifted', { unit: units.name('mass') })}
                />
            ) : null}
        </Inline>
    );
};

const BadgeRow = ({ badge: { kind, detail } }) => {
    const { t } = useTranslation();
    const units = useUnits();

    const words =
        kind === 'first_workout'
            ? { title: t('training.summary.firstWorkout'), detail: t('training.summary.firstWorkoutDetail') }
            : {
                  title: t('training.summary.bestIn', { name: detail.exerciseName }),
                  detail: detail.bests.map(best => describeBest(best, units)).join('\n'),
              };

    return <Row accessible leading={<Medal kind={kind} size={52} />} {...words} />;
};

const WorkoutSummaryScreen = ({ navigation, route }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const me = useMe();
    const { log } = useWorkoutLog(me.id, route.params.logId);
    const badges = useBadgesOfLog(me.id, route.params.logId);

    return (
        <Screen bare footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
            <ScrollBody>
                <Column align="center" gap="sm" style={styles.cheer}>
                    <IconTile round icon="checkmark" tone="success" size={88} />
                    <Text role="heading" variant="display" align="center">
                        {t('training.summary.heading', { name: firstName(me.displayName) })}
                    </Text>
                    {log ? (
                        <Text tone="soft" align="center">
                            {nameLog(log)}
                        </Text>
                    ) : null}
                </Column>
                {log ? <Totals log={log} /> : null}
                {log?.pain && me.coachName ? (
                    <Notice
                        tone="accent"
                        icon="heart-outline"
                        message={t('training.summary.painShared', { name: firstName(me.coachName) })}
                    />
                ) : null}
                {badges.length > 0 ? (
                    <Section title={t('training.summary.badges', { count: badges.length })}>
                        <RowGroup>
                            {badges.map(badge => (
                                <BadgeRow key={badge.id} badge={badge} />
                            ))}
                        </RowGroup>
                    </Section>
                ) : null}
            </ScrollBody>
        </Screen>
    );
};

const useStyles = themedStyles(({ space }) => ({
    cheer: { paddingTop: space.xxxl, paddingBottom: space.lg },
}));

export default WorkoutSummaryScreen;
