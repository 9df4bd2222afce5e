import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

// Her music or podcast plays on: iOS mixes the two, and Android is never asked for the audio focus.
// Sound comes only when she turns it on, so the silent switch does not overrule her.
const VideoView = ({ uri, paused, muted, onReady, onError }) => (
    <Video
        source={{ uri }}
        paused={paused}
        muted={muted}
        repeat
        mixWithOthers="mix"
        disableFocus
        ignoreSilentSwitch="ignore"
        preventsDisplaySleepDuringVideoPlayback={false}
        resizeMode="contain"
        onLoad={({ naturalSize }) => onReady({ isPortrait: naturalSize.orientation === 'portrait' })}
        onError={() => onError()}
        style={StyleSheet.absoluteFill}
    />
);

export default VideoView;
