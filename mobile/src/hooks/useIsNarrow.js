import { useWindowDimensions } from 'react-native';

import { useTheme } from '../theme';

/** True on a small phone, and on a larger one once her text has grown. */
const useIsNarrow = () => useWindowDimensions().width / useTheme().scale < 350;

export default useIsNarrow;
