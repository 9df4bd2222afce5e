import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';

import confirm from './confirm';
import DatePicker from './DatePicker';
import files from './files';
import mediaPicker from './mediaPicker';
import shareDownload from './shareDownload';
import shareText from './shareText';
import tokenStore from './tokenStore';
import VideoView from './VideoView';
import watch from './watch';

const deviceServices = {
    confirm,
    DatePicker,
    files,
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    mediaPicker,
    openSystemSettings: () => Linking.openSettings(),
    shareDownload,
    shareText,
    tokenStore,
    VideoView,
    watch,
};

export default deviceServices;
