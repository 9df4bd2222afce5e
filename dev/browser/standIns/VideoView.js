import { useEffect, useRef } from 'react';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

const VideoView = ({ uri, paused, muted, onReady, onError }) => {
    const video = useRef(null);

    useEffect(() => {
        if (paused) {
            video.current.pause();
        } else {
            // It rejects when a pause overtakes it. A real failure also raises `error`.
            video.current.play().catch(() => {});
        }
    }, [paused, uri]);

    return (
        <video
            ref={video}
            src={uri}
            muted={muted}
            loop
            playsInline
            preload="auto"
            onLoadedData={({ target }) => onReady({ isPortrait: target.videoHeight > target.videoWidth })}
            onError={() => onError()}
            style={FILL}
        />
    );
};

export default VideoView;
