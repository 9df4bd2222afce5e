import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar';
import { Column, Inline } from '../../../components/layout';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { joinDetails } from '../../../src/i18n/details';
import { useTheme } from '../../../src/theme';
import ReasonPill from '../clients/ReasonPill';
import { describeActivity, nameOf } from '../clients/wording';

// The other reasons each get a card of their own beneath.
const WITHOUT_A_CARD = ['missed', 'quiet'];

const ClientHeader = ({ client }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const { units } = useMe();
    const today = useToday(client.id);
    const reasons = client.reasons.filter(reason => WITHOUT_A_CARD.includes(reason));
    const about = joinDetails(
        client.goal && t(`coaching.client.goal.${client.goal}`),
        client.birthYear && t('coaching.client.born', { year: client.birthYear }),
        client.units !== units && t(`coaching.client.units.${client.units}`),
    );

    return (
        <Inline gap="md">
            {isCramped ? null : <Avatar name={nameOf(client)} size={56} />}
            <Column grow gap="xs">
                <Text variant="strong">{describeActivity(client, today)}</Text>
                <Text variant="detail" tone="soft">
                    {about}
                </Text>
                {reasons.length > 0 ? (
                    <Inline wrap>
                        {reasons.map(reason => (
                            <ReasonPill key={reason} client={client} reason={reason} />
                        ))}
                    </Inline>
                ) : null}
            </Column>
        </Inline>
    );
};

export default ClientHeader;
