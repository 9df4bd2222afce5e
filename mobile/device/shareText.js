import { Share } from 'react-native';

const shareText = message => Share.share({ message });

export default shareText;
