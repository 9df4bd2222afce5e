import { useTranslation } from 'react-i18next';

import Pill from '../../../components/Pill';

const Flame = ({ streak }) => {
    const { t } = useTranslation();
    return streak > 0 ? (
        <Pill
            tone="warning"
            icon="flame"
            label={String(streak)}
            spokenLabel={t('habits.streak', { count: streak })}
        />
    ) : null;
};

export default Flame;
