import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { formatDate } from '../../../src/i18n/dates';
import NoteCard from '../../common/schedule/NoteCard';
import { firstNameOf } from '../clients/wording';

/** Asks for a plan when she has none, or when hers is about to end. */
const PlanPrompt = ({ client }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const reason = client.reasons.find(each => each === 'no_plan' || each === 'plan_ending');
    if (!reason) {
        return null;
    }

    const { plan } = client;
    const words = {
        name: firstNameOf(client),
        title: plan?.title,
        date: plan && formatDate(plan.endDate, 'withWeekday'),
    };
    const say = part => t(`coaching.client.${reason}.${part}`, words);

    return (
        <NoteCard icon="calendar-outline" tone="accent" title={say('title')} detail={say('detail')}>
            <Button
                label={say('action')}
                onPress={() => navigation.navigate('AssignPlan', { clientId: client.id })}
            />
        </NoteCard>
    );
};

export default PlanPrompt;
