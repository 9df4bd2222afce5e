import { mediaPathOf } from '@damson/domain/media';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import ApiError from '../api/ApiError';
import { fetchMediaLink } from '../api/media';
import { useAccount } from '../context/AccountContext';
import useObservable from '../hooks/useObservable';
import { newId } from '../ids';

// Fetched again only after a failure: a new link would reload an image or restart a video.
const UNSAVED = { staleTime: Infinity, refetchOnReconnect: true, meta: { persist: false } };

const UNLOADABLE = new ApiError({ status: 502, code: 'server_fault' });

const linkKey = (path, size) => ['media', path, size];

/** Call `renew` when `url` fails to load. The first time it gets a new link; the second, it sets `error`. */
export const useMediaLink = (path, size = 'full') => {
    const { http, cache } = useAccount();
    const renewedPath = useRef(null);
    const [failedPath, setFailedPath] = useState(null);

    const { data, error } = useQuery({
        ...UNSAVED,
        queryKey: linkKey(path, size),
        queryFn: () => fetchMediaLink(http, path, size),
        enabled: Boolean(path),
        gcTime: 120_000,
    });

    const fetchAfresh = useCallback(
        () => cache.queryClient.resetQueries({ queryKey: linkKey(path, size) }),
        [cache, path, size],
    );

    const renew = useCallback(() => {
        if (renewedPath.current === path) {
            setFailedPath(path);
        } else {
            renewedPath.current = path;
            fetchAfresh();
        }
    }, [path, fetchAfresh]);

    const retry = useCallback(() => {
        fetchAfresh();
        setFailedPath(null);
    }, [fetchAfresh]);

    return path && failedPath === path
        ? { url: undefined, error: UNLOADABLE, renew, retry }
        : { url: data?.url, error, renew, retry };
};

/**
 * Where to show an image from: `localUri`, a signed `url`, or both, when the link is sharper than what is on
 * the phone. Her own thumbnails are fetched into private storage and shown from there.
 */
export const useImageSources = (path, size) => {
    const { images } = useAccount();
    const isOwn = useObservable(images, ({ ownPaths }) => ownPaths.has(path));
    const fullCopy = useObservable(images, () => path && images.uriOf(path, 'full'));
    const thumbnail = useObservable(images, () => path && images.uriOf(path, 'thumb'));
    const localUri = fullCopy ?? thumbnail;
    const isKept = isOwn && size === 'thumb';

    const link = useMediaLink(fullCopy || isKept ? null : path, size);
    const download = useQuery({
        ...UNSAVED,
        queryKey: linkKey(path, 'kept'),
        queryFn: () => images.keepThumbnail(path).then(() => true),
        enabled: isKept && !localUri,
        retry: false,
        gcTime: 0,
    });

    return { localUri, ...(isKept ? { error: download.error, retry: download.refetch } : link) };
};

/** `write` while the image is unsent, and `fraction` while it is on its way. */
export const useUploadState = path => {
    const { outbox, uploadProgress } = useAccount();
    return {
        write: useObservable(outbox, writes => writes.find(write => write.file?.path === path)),
        fraction: useObservable(uploadProgress, progress =>
            progress?.path === path ? progress.fraction : null,
        ),
    };
};

/** `attach(picked, { purpose, field })` gives `{ path, file }`, for `writer.put({ [field]: path }, { file })`. */
export const useAttachImage = () => {
    const { images } = useAccount();
    return useCallback(
        async (picked, { purpose, field }) => {
            const path = mediaPathOf(newId());
            await images.keep(picked, path);
            return { path, file: { path, purpose, field } };
        },
        [images],
    );
};
