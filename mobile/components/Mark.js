import { SvgXml } from 'react-native-svg';

import { MARK } from '../src/theme/mark';

const Mark = ({ size }) => <SvgXml aria-hidden xml={MARK} width={size} height={size} />;

export default Mark;
