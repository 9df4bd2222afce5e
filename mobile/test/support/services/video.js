import { View } from 'react-native';

export default () => ({ VideoView: props => <View testID="video" {...props} /> });
