import { duplicatePlan } from '@damson/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuSheet from '../../../../components/MenuSheet';
import { showDone, showProblem } from '../../../../src/banners';
import { useConfirm, useConfirmDiscard } from '../../../../src/hooks/useConfirm';
import { newId } from '../../../../src/ids';
import { useAddPlanDraft, usePlanDraft } from '../../../../src/queries/planDrafts';
import { usePlanWriter } from '../../../../src/queries/plans';
import { namePlan } from './wording';

const PlanMenu = ({ planId, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const confirmDiscard = useConfirmDiscard();
    const writer = usePlanWriter();
    const addDraft = useAddPlanDraft();
    const { plan, saved, hasDraft, discard } = usePlanDraft(planId);

    const duplicate = () => {
        const copy = duplicatePlan(plan, t('library.plan.copyOf', { title: plan.title }), newId);
        addDraft(copy);
        navigation.replace('PlanBuilder', { planId: copy.id });
    };

    const discardDraft = async () => {
        if (await confirmDiscard()) {
            discard();
            if (!saved) {
                navigation.goBack();
            }
        }
    };

    const remove = async () => {
        const message = t('library.plan.delete.message', { count: saved.clientCount });
        if (
            await confirm({
                title: t('library.plan.delete.title'),
                message,
                confirmLabel: t('common.delete'),
                destructive: true,
            })
        ) {
            await writer.remove(planId);
            discard();
            if (navigation.isFocused()) {
                navigation.goBack();
            }
            showDone(t('library.plan.delete.done'));
        }
    };

    return (
        <MenuSheet
            title={namePlan(plan)}
            actions={[
                saved && { icon: 'copy-outline', label: t('library.plan.duplicate'), onPress: duplicate },
                hasDraft && {
                    icon: 'arrow-undo-outline',
                    label: t('library.plan.discard'),
                    onPress: discardDraft,
                },
                saved && {
                    icon: 'trash-outline',
                    label: t('library.plan.delete.action'),
                    destructive: true,
                    onPress: () => remove().catch(showProblem),
                },
            ]}
            onClose={onClose}
        />
    );
};

export default PlanMenu;
