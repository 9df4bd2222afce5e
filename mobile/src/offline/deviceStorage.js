import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { openFolder } from './folder';

// The prefix is the version of the stored format. A later format migrates from it on start.
const deviceStorage = openFolder(createAsyncStorage('damson'), 'v1/');

export default deviceStorage;
