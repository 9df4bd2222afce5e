import { firstName } from '@damson/domain/text';
import { useTranslation } from 'react-i18next';

import SwitchRow from '../../../components/form/SwitchRow';
import IconTile from '../../../components/IconTile';
import { useMe } from '../../../src/context/MeContext';

const OnlyMeSwitch = ({ value, onChange }) => {
    const { t } = useTranslation();
    const { coachId, coachName } = useMe();
    const state = value ? 'on' : 'off';

    return (
        <SwitchRow
            label={t('photos.onlyMe.label')}
            detail={t(`photos.onlyMe.${coachId ? state : 'alone'}`, { name: firstName(coachName) })}
            leading={<IconTile icon={value ? 'lock-closed' : 'lock-open-outline'} />}
            value={value}
            onChange={onChange}
        />
    );
};

export default OnlyMeSwitch;
