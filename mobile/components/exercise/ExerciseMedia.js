import { useTranslation } from 'react-i18next';

import useIsOnline from '../../src/hooks/useIsOnline';
import { useMediaLink } from '../../src/queries/media';
import VideoPlayer from './VideoPlayer';
import WithoutVideo from './WithoutVideo';

const Offline = props => {
    const { t } = useTranslation();
    return <WithoutVideo icon="cloud-offline-outline" message={t('library.video.offline')} {...props} />;
};

const LinkedVideo = ({ exercise }) => {
    const { t } = useTranslation();
    const { url, error, renew, retry } = useMediaLink(exercise.videoPath);

    if (error?.status === 0) {
        return <Offline exercise={exercise} onRetry={retry} />;
    }
    return error ? (
        <WithoutVideo exercise={exercise} message={t('library.video.failed')} onRetry={retry} />
    ) : (
        <VideoPlayer uri={url} onError={renew} />
    );
};

/** The exercise's video, or else its demonstration. It takes the full width and sets its own height. */
const ExerciseMedia = ({ exercise }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    if (!exercise?.videoPath) {
        return (
            <WithoutVideo
                exercise={exercise}
                message={exercise?.demonstration ? null : t('library.video.none')}
            />
        );
    }
    return isOnline ? (
        <LinkedVideo key={exercise.videoPath} exercise={exercise} />
    ) : (
        <Offline exercise={exercise} />
    );
};

export default ExerciseMedia;
