import DataLoader from 'dataloader';

export const recordsPath = (clientId, resource) => `/clients/${clientId}/${resource}`;

export const fetchPage = (http, { clientId, resource, params }, cursor) =>
    http.get(recordsPath(clientId, resource), { ...params, cursor });

export const fetchEveryPage = async (http, list) => {
    let page = await fetchPage(http, list);
    let { items } = page;
    while (page.next) {
        page = await fetchPage(http, list, page.next);
        items = items.concat(page.items);
    }
    return { items, next: null };
};

/** Gives `(clientId, resource) => items`. What is asked for together goes out as one request. */
export const createSnapshotLoader = http => {
    const loaders = new Map();

    const loadParts = clientId => async parts => {
        const snapshot = await http.get(recordsPath(clientId, 'snapshot'), { parts: parts.join(',') });
        return parts.map(part => snapshot[part]);
    };

    return (clientId, resource) => {
        if (!loaders.has(clientId)) {
            loaders.set(
                clientId,
                new DataLoader(loadParts(clientId), {
                    cache: false,
                    batchScheduleFn: send => setTimeout(send),
                }),
            );
        }
        return loaders.get(clientId).load(resource);
    };
};
