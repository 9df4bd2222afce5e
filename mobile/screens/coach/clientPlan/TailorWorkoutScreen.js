import { repeatsOf } from '@damson/domain/schedule';
import { tailoringInput } from '@damson/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FormField from '../../../components/form/FormField';
import FormFooter from '../../../components/form/FormFooter';
import SegmentsField from '../../../components/form/SegmentsField';
import Notice from '../../../components/Notice';
import { ScrollBody } from '../../../components/screen/bodies';
import EmptyScreen from '../../../components/screen/EmptyScreen';
import Screen from '../../../components/screen/Screen';
import Text from '../../../components/Text';
import { showDone } from '../../../src/banners';
import useLeaveGuard from '../../../src/hooks/useLeaveGuard';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import { nameDay } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { useClient } from '../../../src/queries/roster';
import { useSchedule, useWorkoutActions } from '../../../src/queries/schedule';
import { describeSize } from '../../common/schedule/wording';
import { firstNameOf } from '../clients/wording';
import ItemsField from '../library/items/ItemsField';

const TailoringForm = ({ workout, repeatCount, today }) => {
    const { t } = useTranslation();
    const client = useClient(workout.clientId);
    const { tailor } = useWorkoutActions(workout.clientId);

    const form = useSchemaForm({
        schema: tailoringInput,
        defaultValues: { items: workout.items, fromNowOn: false },
        onSubmit: async values => {
            await tailor(workout, values);
            leave();
            showDone(t('coaching.tailor.saved', { name: firstNameOf(client) }));
        },
    });
    const leave = useLeaveGuard(form.isDirty);
    const { items, fromNowOn } = form.watch();

    return (
        <Screen
            clientId={workout.clientId}
            title={t('coaching.tailor.title')}
            footer={<FormFooter form={form} disabled={!form.isDirty} />}
        >
            <ScrollBody>
                <View>
                    <Text role="heading" variant="title">
                        {workout.title}
                    </Text>
                    <Text tone="soft">
                        {joinDetails(nameDay(workout.date, today), describeSize({ items }))}
                    </Text>
                </View>
                <Notice tone="accent" icon="medkit-outline" message={client?.healthNote} />
                {repeatCount > 0 ? (
                    <FormField
                        form={form}
                        name="fromNowOn"
                        as={SegmentsField}
                        label={t('coaching.tailor.scope')}
                        hint={t(fromNowOn ? 'coaching.tailor.onwardsDetail' : 'coaching.tailor.onceDetail', {
                            count: repeatCount,
                            title: workout.title,
                        })}
                        options={[
                            { value: false, label: t('coaching.tailor.once') },
                            { value: true, label: t('coaching.tailor.onwards') },
                        ]}
                    />
                ) : null}
                <FormField form={form} name="items" as={ItemsField} />
            </ScrollBody>
        </Screen>
    );
};

const TailorWorkoutScreen = ({ route }) => {
    const { t } = useTranslation();
    const { clientId, workoutId } = route.params;
    const { workouts, today, queries } = useSchedule(clientId);
    const workout = workouts.find(({ id }) => id === workoutId);

    return workout ? (
        <TailoringForm
            workout={workout}
            repeatCount={repeatsOf(workout, workouts, today).length}
            today={today}
        />
    ) : (
        <EmptyScreen
            clientId={clientId}
            title={t('coaching.tailor.title')}
            queries={queries}
            empty={{
                icon: 'calendar-outline',
                title: t('coaching.tailor.gone'),
                message: t('coaching.tailor.goneDetail'),
            }}
        />
    );
};

export default TailorWorkoutScreen;
