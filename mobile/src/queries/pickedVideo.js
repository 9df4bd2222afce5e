import { MAX_MEGABYTES, MEGABYTE } from '@damson/domain/media';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { uploadMedia } from '../api/media';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import useReleaseAfter from '../hooks/useReleaseAfter';
import { newId } from '../ids';

/**
 * A video that the coach has chosen but not yet saved. `upload()` gives its path, or null if she cancels,
 * and `fraction` is null except while it runs. After a failure the video stays chosen.
 */
export const usePickedVideo = () => {
    const { t } = useTranslation();
    const { http } = useAccount();
    const { files, keepAwake, mediaPicker } = useServices();
    const [picked, setPicked] = useState(null);
    const [problem, setProblem] = useState(null);
    const [fraction, setFraction] = useState(null);
    const request = useRef(null);
    const uploaded = useRef(null);

    useEffect(() => () => request.current?.abort(), [picked]);
    useReleaseAfter(picked);

    const pick = async () => {
        setProblem(null);
        const video = await mediaPicker.pickVideo().catch(() => setProblem(t('library.video.cannotPick')));
        if (video?.size > MAX_MEGABYTES.video * MEGABYTE) {
            mediaPicker.release(video);
            setProblem(t('library.video.tooLarge', { max: MAX_MEGABYTES.video }));
        } else if (video) {
            setPicked({ ...video, id: newId() });
        }
    };

    const upload = async () => {
        if (uploaded.current?.id === picked.id) {
            return uploaded.current.path;
        }
        request.current = new AbortController();
        const { signal } = request.current;
        setFraction(0);
        // A phone that locks itself would cut a long upload off.
        keepAwake.activate();
        try {
            const part = files.formPart(picked);
            uploaded.current = await uploadMedia(http, {
                id: picked.id,
                purpose: 'exercise',
                part,
                onProgress: setFraction,
                signal,
            });
            return uploaded.current.path;
        } catch (error) {
            if (signal.aborted) {
                return null;
            }
            throw error;
        } finally {
            keepAwake.deactivate();
            setFraction(null);
        }
    };

    return {
        picked,
        problem,
        fraction,
        pick,
        upload,
        drop: () => setPicked(null),
        cancel: () => request.current.abort(),
    };
};
