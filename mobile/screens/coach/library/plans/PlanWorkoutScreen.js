import { withWorkout } from '@damson/domain/plans';
import { planWorkout } from '@damson/domain/schemas/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import TextField from '../../../../components/form/TextField';
import { ScrollBody } from '../../../../components/screen/bodies';
import Screen from '../../../../components/screen/Screen';
import { nameWeekday } from '../../../../src/i18n/dates';
import { usePlanDraft } from '../../../../src/queries/planDrafts';
import { useTheme } from '../../../../src/theme';
import { describeSize } from '../../../common/schedule/wording';
import ItemsField from '../items/ItemsField';

/** One workout of a plan's draft. A new one joins the draft with its first change, so backing out leaves nothing. */
const PlanWorkoutScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const { plan, change } = usePlanDraft(route.params.planId);
    const [showsFaults, setShowsFaults] = useState(false);
    const workout = plan.workouts.find(({ id }) => id === route.params.workout.id) ?? route.params.workout;
    const { error } = planWorkout.safeParse(workout);

    const set = fields => change(draft => withWorkout(draft, { ...workout, ...fields }));
    const faultIn = field =>
        showsFaults ? error?.issues.find(issue => issue.path[0] === field)?.message : null;
    const finish = () => (error ? setShowsFaults(true) : navigation.goBack());

    return (
        <Screen
            title={t('library.workout.place', {
                week: workout.week,
                day: nameWeekday(workout.dayOfWeek, isCramped ? 'weekdayShort' : 'weekday'),
            })}
            footer={<Button label={t('common.done')} onPress={finish} />}
        >
            <ScrollBody>
                <TextField
                    label={t('library.workout.name')}
                    hint={workout.items.length > 0 ? describeSize(workout) : null}
                    selectTextOnFocus
                    value={workout.title}
                    error={faultIn('title')}
                    onChange={title => set({ title })}
                />
                <ItemsField
                    value={workout.items}
                    error={faultIn('items')}
                    onChange={items => set({ items })}
                />
            </ScrollBody>
        </Screen>
    );
};

export default PlanWorkoutScreen;
