import Ionicons from '@react-native-vector-icons/ionicons/static';

import { useTheme } from '../src/theme';

const Icon = ({ name, size = 22, tone = 'text' }) => (
    <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[tone]} />
);

export default Icon;
