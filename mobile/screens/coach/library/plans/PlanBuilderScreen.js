import { trimPlan } from '@damson/domain/plans';
import { typedNumberIn } from '@damson/domain/schemas/numbers';
import { planInput, WEEKS } from '@damson/domain/schemas/plans';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import TextField from '../../../../components/form/TextField';
import IconButton from '../../../../components/IconButton';
import { Inline } from '../../../../components/layout';
import Notice from '../../../../components/Notice';
import { ScrollBody } from '../../../../components/screen/bodies';
import Screen from '../../../../components/screen/Screen';
import { nameWeekday } from '../../../../src/i18n/dates';
import { usePlanDraft } from '../../../../src/queries/planDrafts';
import { useFreshPlans } from '../../../../src/queries/plans';
import RangeStepper from '../RangeStepper';
import PlanMenu from './PlanMenu';
import SavePlanButton from './SavePlanButton';
import WeekEditor from './WeekEditor';

const typedWeeks = typedNumberIn(WEEKS);

/** The first thing that keeps a plan from being saved: its `message`, and the `workout` if not the title. */
const faultIn = plan => {
    const trimmed = trimPlan(plan);
    const issue = planInput.safeParse(trimmed).error?.issues[0];
    return (
        issue && {
            message: issue.message,
            field: issue.path.at(-1),
            workout: trimmed.workouts[issue.path[1]],
        }
    );
};

/** Edits the plan `planId`, or makes one with that id. Every change goes into its draft at once. */
const PlanBuilderScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { planId } = route.params;
    const { plan, saved, hasDraft, change } = usePlanDraft(planId);
    const body = useRef(null);
    const [week, setWeek] = useState(1);
    const [typed, setTyped] = useState(null);
    const [showsFaults, setShowsFaults] = useState(false);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    useFreshPlans();

    // What she typed stands until something else, such as repeating a week, changes the length.
    const weeksText = typed?.weeks === plan.weeks ? typed.text : String(plan.weeks);
    const weeksError = typedWeeks.safeParse(weeksText).error?.issues[0].message;
    const fault = showsFaults ? faultIn(plan) : null;

    const typeWeeks = text => {
        const weeks = typedWeeks.safeParse(text).data ?? plan.weeks;
        setTyped({ text, weeks });
        change(draft => ({ ...draft, weeks }));
    };

    const check = () => {
        const found = faultIn(plan);
        setShowsFaults(Boolean(found));
        if (found?.workout) {
            setWeek(found.workout.week);
        } else if (found || weeksError) {
            body.current.scrollTo({ y: 0 });
        }
        return !found && !weeksError;
    };

    const describe = ({ field, workout }) =>
        t(`library.plan.${field === 'title' ? 'workoutNeedsName' : 'workoutNeedsExercises'}`, {
            week: workout.week,
            day: nameWeekday(workout.dayOfWeek),
        });

    const footer =
        saved && !hasDraft ? (
            <Button
                icon="person-add-outline"
                label={t('library.plan.assign')}
                disabled={plan.workouts.length === 0}
                onPress={() => navigation.navigate('AssignPlan', { planId })}
            />
        ) : (
            <>
                <Notice message={fault?.workout ? describe(fault) : null} />
                <SavePlanButton planId={planId} check={check} />
            </>
        );

    return (
        <Screen
            title={t(
                saved || hasDraft ? `library.plan.${hasDraft ? 'draftTitle' : 'title'}` : 'library.plans.add',
            )}
            action={
                saved || hasDraft ? (
                    <IconButton
                        icon="ellipsis-horizontal"
                        label={t('library.plan.options')}
                        onPress={() => setIsMenuOpen(true)}
                    />
                ) : null
            }
            footer={footer}
        >
            <ScrollBody ref={body}>
                <TextField
                    label={t('library.plan.name')}
                    value={plan.title}
                    error={fault?.workout ? null : fault?.message}
                    onChange={title => change(draft => ({ ...draft, title }))}
                />
                <Inline>
                    <RangeStepper
                        range={WEEKS}
                        label={t('library.plan.length')}
                        unit={t('library.plan.weeks', { count: plan.weeks })}
                        value={weeksText}
                        error={weeksError}
                        onChange={typeWeeks}
                    />
                </Inline>
                <WeekEditor
                    plan={plan}
                    week={Math.min(week, plan.weeks)}
                    change={change}
                    onWeekChange={setWeek}
                />
            </ScrollBody>
            {isMenuOpen ? <PlanMenu planId={planId} onClose={() => setIsMenuOpen(false)} /> : null}
        </Screen>
    );
};

export default PlanBuilderScreen;
