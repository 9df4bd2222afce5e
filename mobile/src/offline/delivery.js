/** How one write reaches the server. It is done only when the cache holds the server's answer. */
export const createDelivery = ({ http, outbox, cache, images, uploader, senders }) => {
    const sendRecord = async (write, signal) => {
        const record = await (senders[write.resource]?.(write) ??
            http.request({ method: write.action, url: write.path, data: write.fields, signal }));
        await cache.absorb(write, record);
    };

    const sendWithFile = async (write, signal) => {
        await uploader.upload(write, signal);
        // She may have hidden or deleted it during the upload. The changed write goes instead.
        if (outbox.latest(write) === write) {
            await sendRecord(write, signal);
            // It takes over from the full copy. Failing here, it is fetched when it is next shown.
            await images.keepThumbnail(write.file.path).catch(() => {});
        }
    };

    const sendAgainIfSwept = (write, signal) => error => {
        if (error.code !== 'upload_missing') {
            throw error;
        }
        uploader.forget(write);
        return sendWithFile(write, signal);
    };

    return (write, signal) =>
        write.file
            ? sendWithFile(write, signal).catch(sendAgainIfSwept(write, signal))
            : sendRecord(write, signal);
};
