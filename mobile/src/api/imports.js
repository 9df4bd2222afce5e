import { MAX_IMPORT } from '@damson/domain/schemas/devices';

import { recordsPath } from './records';

// Well under the limit, so that meals with long notes still fit a request's megabyte.
const BATCH = MAX_IMPORT / 5;

/**
 * Gives the records that were `refused`, each with its `message`, whether her records are `unchanged`, and
 * her `link` to the provider. With no records to send, it still notes the sync on that link.
 */
export const sendImports = async (http, { clientId, provider, records }) => {
    const outcome = { refused: [], unchanged: true };
    let start = 0;
    do {
        const batch = records.slice(start, start + BATCH);
        const report = await http.post(recordsPath(clientId, 'imports'), { provider, records: batch });
        outcome.refused.push(...report.rejected.map(({ index, message }) => ({ ...batch[index], message })));
        outcome.unchanged &&= report.added + report.updated === 0;
        outcome.link = report.link;
        start += BATCH;
    } while (start < records.length);
    return outcome;
};
