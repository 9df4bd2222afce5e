import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useUnreadCounts } from '../../../src/queries/threads';

const UnreadMessages = ({ clientId, onPress }) => {
    const { t } = useTranslation();
    const count = useUnreadCounts().byClient[clientId];

    return count > 0 ? (
        <RowGroup>
            <Row
                icon="chatbubble-ellipses-outline"
                tone="primary"
                title={t('coaching.client.unread', { count })}
                onPress={onPress}
            />
        </RowGroup>
    ) : null;
};

export default UnreadMessages;
