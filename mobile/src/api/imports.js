import { MAX_IMPORT } from '@damson/domain/schemas/devices';

import { recordsPath } from './records';

// Well under the limit, so that meals with long notes still fit a request's megabyte.
const BATCH = MAX_IMPORT / 5;

/** Gives the records that the server refused, each with its `message`. With none to send, it still notes the sync. */
export const sendImports = async (http, { clientId, provider, records }) => {
    const refused = [];
    let start = 0;
    do {
        const batch = records.slice(start, start + BATCH);
        const { rejected } = await http.post(recordsPath(clientId, 'imports'), { provider, records: batch });
        refused.push(...rejected.map(({ index, message }) => ({ ...batch[index], message })));
        start += BATCH;
    } while (start < records.length);
    return refused;
};
