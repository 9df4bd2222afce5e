import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import { useTheme } from '../../../src/theme';

/** With large text, the icon gives its room to the words. */
const SettingRow = ({ icon, ...row }) => (
    <Row leading={useTheme().isCramped ? null : <IconTile icon={icon} tone={row.tone} />} {...row} />
);

export default SettingRow;
