import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ExerciseMedia from '../../../components/exercise/ExerciseMedia';
import { Column } from '../../../components/layout';
import Loadable from '../../../components/Loadable';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { nameDay } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { describeTarget } from '../../../src/i18n/targets';
import { useClientExercises } from '../../../src/queries/exercises';
import { describeSize } from '../../common/schedule/wording';
import WorkoutMenuButton, { WorkoutMenuHost } from '../../common/schedule/WorkoutMenuButton';
import ExerciseRow from '../../common/training/ExerciseRow';
import OpenWorkoutCard from '../today/OpenWorkoutCard';

const Outline = ({ scheduled: { title, date, items }, exercises, today }) => {
    const [previewed, setPreviewed] = useState(null);

    return (
        <>
            <Column gap="xs">
                <Text variant="detail" tone="soft">
                    {nameDay(date, today, 'long')}
                </Text>
                <Text role="heading" variant="title">
                    {title}
                </Text>
                <Text tone="soft">{describeSize({ items })}</Text>
            </Column>
            <RowGroup>
                {items.map((item, index) => (
                    <ExerciseRow
                        key={index}
                        exercise={exercises.get(item.exerciseId)}
                        detail={joinDetails(describeTarget(item), item.note)}
                        onPress={() => setPreviewed(exercises.get(item.exerciseId))}
                    />
                ))}
            </RowGroup>
            {previewed ? (
                <Sheet title={previewed.name} onClose={() => setPreviewed(null)}>
                    <ExerciseMedia exercise={previewed} />
                    <Text>{previewed.cues}</Text>
                </Sheet>
            ) : null}
        </>
    );
};

const Overview = ({ schedule, scheduled, hasAnotherOpen, onStart }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const clientId = useMe().id;
    const today = useToday(clientId);
    const exercises = useClientExercises(clientId);
    const isDone = scheduled?.state === 'completed';

    const mainButton = isDone ? (
        <Button
            label={t('training.overview.seeLog')}
            onPress={() => navigation.replace('WorkoutLog', { clientId, workoutId: scheduled.id })}
        />
    ) : (
        <Button
            icon="play"
            label={t('training.overview.start')}
            disabled={hasAnotherOpen}
            onPress={onStart}
        />
    );

    return (
        <WorkoutMenuHost>
            <Screen
                title={t('training.overview.title')}
                action={scheduled ? <WorkoutMenuButton workout={scheduled} today={today} /> : null}
                footer={scheduled ? mainButton : null}
            >
                <ScrollBody>
                    {scheduled && hasAnotherOpen && !isDone ? (
                        <>
                            <Notice
                                tone="accent"
                                icon="information-circle-outline"
                                message={t('training.overview.anotherOpen')}
                            />
                            <OpenWorkoutCard />
                        </>
                    ) : null}
                    <Loadable of={[schedule, exercises]}>
                        {scheduled ? (
                            <Outline scheduled={scheduled} exercises={exercises.byId} today={today} />
                        ) : (
                            <EmptyState
                                icon="calendar-outline"
                                title={t('training.overview.goneTitle')}
                                message={t('training.overview.goneMessage')}
                            />
                        )}
                    </Loadable>
                </ScrollBody>
            </Screen>
        </WorkoutMenuHost>
    );
};

export default Overview;
