/** How one write reaches the server. It leaves the outbox only when the cache holds the server's answer. */
export const createDelivery =
    ({ http, outbox, cache, senders }) =>
    async write => {
        const record = await (senders[write.resource]?.(write) ??
            http.request({ method: write.action, url: write.path, data: write.fields }));
        await cache.absorb(write, record);
        await outbox.remove(write);
    };
