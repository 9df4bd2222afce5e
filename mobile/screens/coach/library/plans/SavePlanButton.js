import { trimPlan } from '@damson/domain/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '../../../../components/Button';
import MenuSheet from '../../../../components/MenuSheet';
import Notice from '../../../../components/Notice';
import { showDone } from '../../../../src/banners';
import { useConfirm } from '../../../../src/hooks/useConfirm';
import useTask from '../../../../src/hooks/useTask';
import { usePlanDraft } from '../../../../src/queries/planDrafts';
import { usePlans, usePlanWriter } from '../../../../src/queries/plans';
import { questionAboutLength } from './wording';

/** Saves the draft if `check()` passes, asking first about its length and the clients who are on it. */
const SavePlanButton = ({ planId, check }) => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const plans = usePlans();
    const writer = usePlanWriter();
    const { plan, saved, discard } = usePlanDraft(planId);
    const [isAsking, setIsAsking] = useState(false);

    const saving = useTask(async updateUpcoming => {
        await writer.save({ ...trimPlan(plan), id: planId, updateUpcoming });
        discard();
        showDone(t(updateUpcoming ? 'library.plan.savedAndUpdated' : 'library.plan.saved'));
    });

    const asking = useTask(async () => {
        Keyboard.dismiss();
        const question = questionAboutLength(plan);
        if (check() && (!question || (await confirm(question)))) {
            const { data } = plans.data ? plans : await plans.refetch({ throwOnError: true });
            if (data.find(({ id }) => id === planId)?.clientCount > 0) {
                setIsAsking(true);
            } else {
                await saving.run(false);
            }
        }
    });

    const answer = (key, icon, updateUpcoming) => ({
        icon,
        label: t(`library.plan.inUse.${key}`),
        detail: t(`library.plan.inUse.${key}Detail`),
        onPress: () => saving.run(updateUpcoming),
    });

    return (
        <>
            <Notice message={asking.problem ?? saving.problem} />
            <Button
                label={t('library.plan.save')}
                busy={asking.isRunning || saving.isRunning}
                onPress={asking.run}
            />
            {isAsking ? (
                <MenuSheet
                    title={t('library.plan.inUse.title', { count: saved?.clientCount })}
                    actions={[
                        answer('update', 'sync-outline', true),
                        answer('keep', 'library-outline', false),
                    ]}
                    onClose={() => setIsAsking(false)}
                />
            ) : null}
        </>
    );
};

export default SavePlanButton;
