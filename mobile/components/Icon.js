import Ionicons from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';

import { useTheme } from '../src/theme';

const Icon = ({ name, size = 22, tone = 'text' }) => (
    <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[tone]} />
);

export default memo(Icon);
