import { firstName } from '@damson/domain/text';
import { useTranslation } from 'react-i18next';

import SwitchRow from '../../../components/form/SwitchRow';
import { useMe } from '../../../src/context/MeContext';

/** `isUnsent` is for a change that the server has yet to hear of: until then, the coach still sees the photo. */
const OnlyMeSwitch = ({ value, isUnsent, onChange }) => {
    const { t } = useTranslation();
    const { coachId, coachName } = useMe();
    const hidden = isUnsent ? 'unsent' : 'on';
    const state = value ? hidden : 'off';

    return (
        <SwitchRow
            label={t('photos.onlyMe.label')}
            detail={t(`photos.onlyMe.${coachId ? state : 'alone'}`, { name: firstName(coachName) })}
            icon={value ? 'lock-closed' : 'lock-open-outline'}
            value={value}
            onChange={onChange}
        />
    );
};

export default OnlyMeSwitch;
