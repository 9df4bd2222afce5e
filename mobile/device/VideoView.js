const VideoView = () => null;

export default VideoView;
