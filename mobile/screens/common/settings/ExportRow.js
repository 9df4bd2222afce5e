import { useTranslation } from 'react-i18next';

import { useMe } from '../../../src/context/MeContext';
import { useAccountActions } from '../../../src/queries/profile';
import TaskRow from './TaskRow';

const ExportRow = () => {
    const { t } = useTranslation();
    return (
        <TaskRow
            icon="download-outline"
            title={t('settings.export.title')}
            detail={t(`settings.export.${useMe().role}`)}
            work={useAccountActions().shareExport}
        />
    );
};

export default ExportRow;
