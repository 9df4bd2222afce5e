import { groupBy } from '@damson/domain/lists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Loadable from '../../../components/Loadable';
import { ScrollBody } from '../../../components/screen/bodies';
import Section from '../../../components/Section';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { useGoals } from '../../../src/queries/goals';
import { useRefreshClient } from '../../../src/queries/records';
import GoalCard from './GoalCard';
import GoalMenu from './GoalMenu';
import GoalSheet from './GoalSheet';

const GoalsPanel = ({ clientId }) => {
    const { t } = useTranslation();
    const today = useToday(clientId);
    const isOwn = useMe().id === clientId;
    const goals = useGoals(clientId);
    const [inMenu, setInMenu] = useState(null);
    const [editing, setEditing] = useState(null);

    const byStatus = groupBy(goals.items, goal => goal.status);
    const cardsOf = status =>
        byStatus
            .get(status)
            ?.map(goal => (
                <GoalCard
                    key={goal.id}
                    goal={goal}
                    today={today}
                    onOpenMenu={() => setInMenu(goal)}
                    onUpdate={() => setEditing({ goal, isUpdating: true })}
                />
            ));

    return (
        <>
            <ScrollBody onRefresh={useRefreshClient(clientId)}>
                <Loadable of={goals}>
                    {goals.items.length === 0 ? (
                        <EmptyState
                            icon="flag-outline"
                            title={t('goals.empty.title')}
                            message={t(isOwn ? 'goals.empty.own' : 'goals.empty.coached')}
                            action={{ label: t('goals.add'), onPress: () => setEditing({}) }}
                        />
                    ) : null}
                    {cardsOf('active')}
                    {['achieved', 'abandoned']
                        .filter(status => byStatus.has(status))
                        .map(status => (
                            <Section key={status} title={t(`goals.status.${status}`)}>
                                {cardsOf(status)}
                            </Section>
                        ))}
                </Loadable>
            </ScrollBody>
            {inMenu ? (
                <GoalMenu
                    clientId={clientId}
                    goal={inMenu}
                    onEdit={() => setEditing({ goal: inMenu })}
                    onSetNext={() => setEditing({ after: inMenu })}
                    onClose={() => setInMenu(null)}
                />
            ) : null}
            {editing ? <GoalSheet clientId={clientId} {...editing} onClose={() => setEditing(null)} /> : null}
        </>
    );
};

export default GoalsPanel;
