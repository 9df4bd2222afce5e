// An upload may take as long as it needs, provided that it keeps moving.
const STALLED_AFTER_MS = 120_000;

/** Gives `{ id, path }`. `part` comes from `files.formPart`, and `onProgress` hears a fraction from 0 to 1. */
export const uploadMedia = async (http, { id, purpose, part, onProgress, signal }) => {
    const form = new FormData();
    form.append('file', part);

    const request = new AbortController();
    const abort = () => request.abort();
    let stall = setTimeout(abort, STALLED_AFTER_MS);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
        abort();
    }

    const onUploadProgress = ({ progress = 0 }) => {
        clearTimeout(stall);
        stall = setTimeout(abort, STALLED_AFTER_MS);
        onProgress?.(progress);
    };

    try {
        const options = { params: { purpose, id }, timeout: 0, signal: request.signal, onUploadProgress };
        return await http.post('/media', form, options);
    } finally {
        clearTimeout(stall);
        signal?.removeEventListener('abort', abort);
    }
};

export const fetchMediaLink = (http, path, size) => http.get(`${path}/link`, { size });
