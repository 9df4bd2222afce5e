import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import { Column, Inline } from '../../../components/layout';
import Text from '../../../components/Text';
import { joinDetails } from '../../../src/i18n/details';
import { useTheme } from '../../../src/theme';
import ReasonPill from '../clients/ReasonPill';
import { describeActivity, nameOf } from '../clients/wording';

// The other reasons each get a card of their own beneath.
const WITHOUT_A_CARD = ['missed', 'quiet'];

const ClientHeader = ({ client }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const about = joinDetails(
        client.goal && t(`coaching.client.goal.${client.goal}`),
        client.birthYear && t('coaching.client.born', { year: client.birthYear }),
    );

    return (
        <Inline gap="md">
            {isCramped ? null : <Avatar name={nameOf(client)} size={56} />}
            <Column grow gap="xs">
                <Text variant="strong">{describeActivity(client)}</Text>
                <Inline wrap>
                    <Text variant="detail" tone="soft">
                        {about}
                    </Text>
                    {client.reasons
                        .filter(reason => WITHOUT_A_CARD.includes(reason))
                        .map(reason => (
                            <ReasonPill key={reason} client={client} reason={reason} />
                        ))}
                </Inline>
            </Column>
        </Inline>
    );
};

export default ClientHeader;
