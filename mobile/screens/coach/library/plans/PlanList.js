import { matchesSearch } from '@damson/domain/text';

import Loadable from '../../../../components/Loadable';
import { ListBody } from '../../../../components/screen/bodies';
import { usePlanDrafts } from '../../../../src/queries/planDrafts';
import { useFreshPlans } from '../../../../src/queries/plans';
import NothingFound from '../NothingFound';
import PlanCard from './PlanCard';

const PlanList = ({ search, onAdd }) => {
    const plans = useFreshPlans();
    const drafts = usePlanDrafts();
    const saved = plans.data ?? [];

    const rows = [
        ...drafts.map(draft => ({
            ...draft,
            isDraft: true,
            clientCount: saved.find(plan => plan.id === draft.id)?.clientCount,
        })),
        ...saved.filter(plan => !drafts.some(draft => draft.id === plan.id)),
    ].filter(plan => matchesSearch(plan.title, search));

    return (
        <ListBody
            data={rows}
            onRefresh={plans.refetch}
            keyboardDismissMode="on-drag"
            renderItem={({ item }) => <PlanCard plan={item} />}
            ListEmptyComponent={
                <NothingFound
                    shelf="plans"
                    query={plans}
                    icon="calendar-outline"
                    search={search}
                    onAdd={onAdd}
                />
            }
            ListFooterComponent={rows.length > 0 ? <Loadable of={plans}>{null}</Loadable> : null}
        />
    );
};

export default PlanList;
