import { useTranslation } from 'react-i18next';

import Pill from '../../../components/Pill';

const LOOKS = {
    pain: { tone: 'danger', icon: 'alert-circle' },
    missed: { tone: 'warning' },
    quiet: { tone: 'warning' },
    plan_ending: { tone: 'accent' },
    no_plan: { tone: 'accent' },
};

const ReasonPill = ({ client, reason }) => {
    const { t } = useTranslation();
    return <Pill label={t(`coaching.reason.${reason}`, client.week)} {...LOOKS[reason]} />;
};

export default ReasonPill;
