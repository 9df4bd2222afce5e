import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import ExerciseMedia from '../../../../components/exercise/ExerciseMedia';
import VideoPlayer from '../../../../components/exercise/VideoPlayer';
import WithoutVideo from '../../../../components/exercise/WithoutVideo';
import FieldFrame from '../../../../components/form/FieldFrame';
import { Column, Inline } from '../../../../components/layout';

const Preview = ({ uri }) => {
    const { t } = useTranslation();
    const [hasFailed, setHasFailed] = useState(false);

    return hasFailed ? (
        <WithoutVideo icon="alert-circle-outline" message={t('library.video.noPreview')} />
    ) : (
        <VideoPlayer uri={uri} onError={() => setHasFailed(true)} />
    );
};

/** `value` is the saved video's path, and `video` the `usePickedVideo` that may replace it. */
const VideoField = ({ exercise, video, disabled, value, onChange }) => {
    const { t } = useTranslation();
    const hasVideo = Boolean(video.picked ?? value);

    const remove = () => {
        video.drop();
        onChange(null);
    };

    return (
        <FieldFrame error={video.problem} hint={value && !video.picked ? null : t('library.video.hint')}>
            <Column>
                {video.picked ? (
                    <Preview key={video.picked.id} uri={video.picked.uri} />
                ) : (
                    <ExerciseMedia exercise={{ ...exercise, videoPath: value }} />
                )}
                <Inline wrap>
                    <Button
                        grow
                        variant="tinted"
                        icon={hasVideo ? null : 'videocam-outline'}
                        label={t(hasVideo ? 'library.video.replace' : 'library.video.add')}
                        disabled={disabled}
                        onPress={video.pick}
                    />
                    {hasVideo ? (
                        <Button
                            grow
                            variant="tinted"
                            label={t('library.video.remove')}
                            disabled={disabled}
                            onPress={remove}
                        />
                    ) : null}
                </Inline>
            </Column>
        </FieldFrame>
    );
};

export default VideoField;
