import { StyleSheet, Switch } from 'react-native';

import { useTheme } from '../../src/theme';
import Row from '../Row';

const SwitchRow = ({ label, detail, icon, value, onChange }) => {
    const { colors } = useTheme();
    const toggle = (
        <Switch
            // A phone's switch does not read `aria-label`.
            accessibilityLabel={label}
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.outline, true: colors.primary }}
            thumbColor={colors.onScrim}
            activeThumbColor={colors.onScrim}
            style={styles.toggle}
        />
    );
    return <Row title={label} detail={detail} icon={icon} trailing={toggle} />;
};

// On iOS it would otherwise keep to the top of its row.
const styles = StyleSheet.create({ toggle: { alignSelf: 'auto' } });

export default SwitchRow;
