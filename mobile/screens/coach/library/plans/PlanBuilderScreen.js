import { WEEKS } from '@damson/domain/schemas/plans';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import TextField from '../../../../components/form/TextField';
import IconButton from '../../../../components/IconButton';
import { Inline } from '../../../../components/layout';
import Notice from '../../../../components/Notice';
import { ScrollBody } from '../../../../components/screen/bodies';
import Screen from '../../../../components/screen/Screen';
import { usePlanDraft } from '../../../../src/queries/planDrafts';
import { useFreshPlans } from '../../../../src/queries/plans';
import RangeStepper from '../RangeStepper';
import faultIn from './faultIn';
import PlanMenu from './PlanMenu';
import SavePlanButton from './SavePlanButton';
import useTypedLength from './useTypedLength';
import WeekEditor from './WeekEditor';

/** Edits the plan `planId`, or makes one with that id. Every change goes into its draft at once. */
const PlanBuilderScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { planId } = route.params;
    const { plan, saved, hasDraft, change } = usePlanDraft(planId);
    const body = useRef(null);
    const [week, setWeek] = useState(1);
    const [showsFaults, setShowsFaults] = useState(false);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    useFreshPlans();

    const length = useTypedLength(plan.weeks, weeks => change(draft => ({ ...draft, weeks })));
    const fault = showsFaults ? faultIn(plan) : null;
    const isBlank = !saved && !hasDraft;

    const check = () => {
        const found = faultIn(plan);
        setShowsFaults(Boolean(found));
        if (found?.week) {
            setWeek(found.week);
        } else if (found || length.error) {
            body.current.scrollTo({ y: 0 });
        }
        return !found && !length.error;
    };

    const footer =
        saved && !hasDraft ? (
            <Button
                icon="person-add-outline"
                label={t(plan.workouts.length > 0 ? 'library.plan.assign' : 'library.plan.nothingToAssign')}
                disabled={plan.workouts.length === 0}
                onPress={() => navigation.navigate('AssignPlan', { planId })}
            />
        ) : (
            <>
                <Notice message={fault?.week ? fault.message : null} />
                <SavePlanButton planId={planId} check={check} />
            </>
        );

    return (
        <Screen
            title={t(isBlank ? 'library.plans.add' : `library.plan.${hasDraft ? 'draftTitle' : 'title'}`)}
            action={
                isBlank ? null : (
                    <IconButton
                        icon="ellipsis-horizontal"
                        label={t('library.plan.options')}
                        onPress={() => setIsMenuOpen(true)}
                    />
                )
            }
            footer={footer}
        >
            <ScrollBody ref={body}>
                <TextField
                    label={t('library.plan.name')}
                    value={plan.title}
                    error={fault?.week ? null : fault?.message}
                    onChange={title => change(draft => ({ ...draft, title }))}
                />
                <Inline>
                    <RangeStepper
                        range={WEEKS}
                        label={t('library.plan.length')}
                        unit={t('library.plan.weeks', { count: plan.weeks })}
                        {...length}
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
