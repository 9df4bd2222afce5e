import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showDone } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import { newId } from '../../../src/ids';
import { useLogActions } from '../../../src/queries/workoutLogs';
import LogDetailsSheet from '../../common/training/LogDetailsSheet';

const LogActivitySheet = ({ onClose }) => {
    const { t } = useTranslation();
    const { save } = useLogActions(useMe().id);
    const [id] = useState(newId);

    return (
        <LogDetailsSheet
            title={t('training.activity.title')}
            onSave={fields => save({ id, sets: [], source: 'app', ...fields })}
            onSaved={() => showDone(t('training.activity.saved'))}
            onClose={onClose}
        />
    );
};

export default LogActivitySheet;
