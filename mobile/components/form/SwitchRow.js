import { Switch } from 'react-native';

import { useTheme } from '../../src/theme';
import Row from '../Row';

const SwitchRow = ({ label, detail, leading, value, onChange }) => {
    const { colors } = useTheme();
    const toggle = (
        <Switch
            aria-label={label}
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.outline, true: colors.primary }}
            thumbColor={colors.onScrim}
            activeThumbColor={colors.onScrim}
        />
    );
    return <Row title={label} detail={detail} leading={leading} trailing={toggle} />;
};

export default SwitchRow;
