import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Row from '../../../components/Row';
import { showProblem } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import useTask from '../../../src/hooks/useTask';
import { useAccountActions } from '../../../src/queries/profile';
import { useTheme } from '../../../src/theme';

const ExportRow = () => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { role } = useMe();
    const { shareExport } = useAccountActions();
    const { run, isRunning } = useTask(() => shareExport().catch(showProblem));

    return (
        <Row
            aria-busy={isRunning}
            icon="download-outline"
            title={t('settings.export.title')}
            detail={t(`settings.export.${role}`)}
            chevron={false}
            trailing={isRunning ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
            onPress={run}
        />
    );
};

export default ExportRow;
