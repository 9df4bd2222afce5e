import { useTranslation } from 'react-i18next';

import Pill from '../../components/Pill';

const UnreadPill = ({ count }) => {
    const { t } = useTranslation();
    return count > 0 ? (
        <Pill icon="chatbubble" label={count} spokenLabel={t('chat.unread', { count })} />
    ) : null;
};

export default UnreadPill;
