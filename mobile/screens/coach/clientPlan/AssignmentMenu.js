import { useTranslation } from 'react-i18next';

import MenuSheet from '../../../components/MenuSheet';
import { showDone, showProblem } from '../../../src/banners';
import { useConfirm } from '../../../src/hooks/useConfirm';
import { useAssignmentActions } from '../../../src/queries/assigning';

const AssignmentMenu = ({ plan, isNext, onAssign, onClose }) => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const { setStatus, remove } = useAssignmentActions(plan);
    const isLive = plan.status !== 'done';

    // An action whose words include a question asks it first.
    const action = (name, icon, write) => {
        const { label, detail, question, done } = t(`coaching.plan.${name}`, { returnObjects: true });
        const run = async () => {
            if (!question || (await confirm({ ...question, destructive: true }))) {
                await write();
                showDone(done);
            }
        };
        return {
            icon,
            label,
            detail,
            destructive: Boolean(question),
            onPress: () => run().catch(showProblem),
        };
    };

    const actions = [
        plan.status === 'active' &&
            action(isNext ? 'pauseNext' : 'pause', 'pause-outline', () => setStatus('paused')),
        plan.status === 'paused' && action('resume', 'play-outline', () => setStatus('active')),
        {
            ...t(isLive ? 'coaching.plan.replace' : 'coaching.plan.follow', { returnObjects: true }),
            icon: 'swap-horizontal-outline',
            onPress: onAssign,
        },
        isLive && action('end', 'stop-circle-outline', () => setStatus('done')),
        action('delete', 'trash-outline', remove),
    ];

    return <MenuSheet title={plan.title} actions={actions} onClose={onClose} />;
};

export default AssignmentMenu;
