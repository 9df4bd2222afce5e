import { countSets, giveFeedback } from '@damson/domain/openWorkout';
import { feedbackInput } from '@damson/domain/schemas/workoutLogs';
import { firstName } from '@damson/domain/text';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FormFooter from '../../../components/form/FormFooter';
import { Column } from '../../../components/layout';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import { joinDetails } from '../../../src/i18n/details';
import { useOpenWorkout } from '../../../src/queries/openWorkout';
import FeedbackFields from '../../common/training/FeedbackFields';
import useEndWorkout from './useEndWorkout';

const FinishForm = ({ workout, change }) => {
    const { t } = useTranslation();
    const { coachName } = useMe();
    const { save, discard } = useEndWorkout();
    const form = useSchemaForm({ schema: feedbackInput, defaultValues: workout.feedback, onSubmit: save });
    const { done, total } = countSets(workout);

    const { subscribe } = form;
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values }) => change(open => giveFeedback(open, values)),
            }),
        [subscribe, change],
    );

    return (
        <Screen
            title={t('training.finish.title')}
            footer={<FormFooter form={form} icon="checkmark" label={t('training.finish.save')} />}
        >
            <ScrollBody>
                <Column gap="xl">
                    <Column gap="xs">
                        <Text variant="detail" tone="soft">
                            {joinDetails(workout.title, t('training.setsLogged', { done, count: total }))}
                        </Text>
                        <Text role="heading" variant="title">
                            {t('training.finish.heading')}
                        </Text>
                        <Text tone="soft">
                            {coachName
                                ? t('training.finish.sharedWith', { name: firstName(coachName) })
                                : t('training.finish.optional')}
                        </Text>
                    </Column>
                    <FeedbackFields form={form} />
                    <Button variant="plain" label={t('training.discard.action')} onPress={discard} />
                </Column>
            </ScrollBody>
        </Screen>
    );
};

const FinishWorkoutScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { workout, change } = useOpenWorkout();
    const showToday = () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });

    // She can also finish on her watch while this is open.
    return workout ? (
        <FinishForm workout={workout} change={change} />
    ) : (
        <Screen title={t('training.finish.title')}>
            <EmptyState
                icon="checkmark"
                title={t('training.finish.ended')}
                message={t('training.finish.endedDetail')}
                action={{ label: t('common.done'), onPress: showToday }}
            />
        </Screen>
    );
};

export default FinishWorkoutScreen;
