import { createLocalHealth } from '../../services/localHealth';
import confirm from './confirm';

export default createLocalHealth({ confirm });
