import { dayIn } from '@damson/domain/dates';
import { derivedId } from '@damson/domain/ids';
import { importedFields, importedIdentity } from '@damson/domain/schemas/devices';

import { inFuture, invalidFrom } from '../refusals.js';
import { fingerprintOf, KINDS } from './kinds.js';

/** One record as it was sent, to `{ kind, row, fingerprint }` or to `{ externalId, refusal }`. */
export const readRecord = (record, context) => {
    const { clientId, provider, timeZone, today } = context;
    const identity = importedIdentity.safeParse(record);
    if (identity.error) {
        return { externalId: null, refusal: invalidFrom(identity.error) };
    }
    const { kind, externalId } = identity.data;
    const { data, error } = importedFields[kind].safeParse(record);
    if (error) {
        return { externalId, refusal: invalidFrom(error) };
    }
    const days = { date: data.date, endedAt: data.endedAt && dayIn(timeZone, data.endedAt) };
    const ahead = Object.keys(days).find(field => days[field] > today);
    if (ahead) {
        return { externalId, refusal: inFuture(ahead) };
    }

    const { columns, complete } = KINDS[kind];
    const row = {
        // With the site, since a scale gives the weight and the body fat of one weigh-in the same id.
        id: derivedId('import', clientId, kind, JSON.stringify([provider, externalId, data.site])),
        clientId,
        source: 'import',
        provider,
        externalId,
        ...Object.fromEntries(columns.map(name => [name, data[name] ?? null])),
        ...complete?.(data, context),
    };
    return { kind, row, fingerprint: fingerprintOf(kind, row) };
};
