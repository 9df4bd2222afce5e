import { dayIn } from '@damson/domain/dates';
import { nextMonday } from '@damson/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import { showDone } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import useTask from '../../../src/hooks/useTask';
import useToday from '../../../src/hooks/useToday';
import { explain } from '../../../src/i18n/explain';
import { useAssignPlan } from '../../../src/queries/assigning';
import { firstNameOf, nameOf, nameSome } from '../clients/wording';
import ClientChoice from './ClientChoice';
import PlanChoice from './PlanChoice';
import StartChoice from './StartChoice';

/** Next Monday, or the one after a plan that she has nearly finished. */
const usualStart = (client, today) =>
    nextMonday(client?.reasons.includes('plan_ending') ? client.plan.endDate : today);

/** `planId` and `clientId` are chosen to begin with. */
const AssignForm = ({ plans, clients, planId, clientId }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const me = useMe();
    const today = useToday(clientId ?? me.id);
    const assignPlan = useAssignPlan();
    const [problem, setProblem] = useState(null);
    const [choices, setChoices] = useState({
        planId,
        clientIds: clientId ? [clientId] : [],
        startDate: usualStart(
            clients.find(({ id }) => id === clientId),
            today,
        ),
    });

    const choose = name => value => {
        setProblem(null);
        setChoices(earlier => ({ ...earlier, [name]: value }));
    };
    const plan = plans.find(({ id }) => id === choices.planId);
    const chosen = clients.filter(({ id }) => choices.clientIds.includes(id));
    const who = { count: chosen.length, name: firstNameOf(chosen[0]) };

    // Those it failed for stay chosen, ready for another try.
    const showFailures = failures => {
        const failedIds = failures.map(failure => failure.clientId);
        const names = nameSome(chosen.filter(({ id }) => failedIds.includes(id)).map(nameOf));
        const reason = explain(failures[0].error);
        choose('clientIds')(failedIds);
        setProblem(failures.length < chosen.length ? t('coaching.assign.partly', { names, reason }) : reason);
    };

    const assigning = useTask(async () => {
        const ahead = chosen.find(({ timeZone }) => dayIn(timeZone, Date.now()) > choices.startDate);
        if (ahead) {
            return setProblem(t('coaching.assign.alreadyPast', { name: nameOf(ahead) }));
        }
        const failures = await assignPlan({ ...choices, clientIds: chosen.map(({ id }) => id) });
        if (failures.length > 0) {
            return showFailures(failures);
        }
        if (navigation.isFocused()) {
            navigation.goBack();
        }
        showDone(t('coaching.assign.done', { ...who, title: plan.title }));
    });

    const missing = (!plan && 'choosePlan') || (chosen.length === 0 && 'chooseClients');
    const footer = (
        <>
            <Notice message={problem ?? assigning.problem} />
            <Button
                label={t(`coaching.assign.${missing || 'submit'}`, who)}
                disabled={Boolean(missing)}
                busy={assigning.isRunning}
                onPress={assigning.run}
            />
        </>
    );

    return (
        <Screen title={t('coaching.assign.title')} footer={footer}>
            <ScrollBody>
                <PlanChoice plans={plans} plan={plan} onChange={choose('planId')} />
                <ClientChoice
                    clients={clients}
                    chosen={chosen}
                    startDate={choices.startDate}
                    onChange={choose('clientIds')}
                />
                {plan ? (
                    <StartChoice
                        plan={plan}
                        today={today}
                        value={choices.startDate}
                        onChange={choose('startDate')}
                    />
                ) : null}
            </ScrollBody>
        </Screen>
    );
};

export default AssignForm;
