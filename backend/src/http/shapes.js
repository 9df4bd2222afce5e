import { day, id, instant } from '@damson/domain/schemas/fields';
import { z } from 'zod';

export const idParams = z.object({ id });

export const clientParams = z.object({ clientId: id });

export const recordParams = clientParams.extend({ id });

export const pageQuery = z.object({
    cursor: z
        .string()
        .transform(text => text.split('_'))
        .pipe(z.tuple([z.union([day, instant]), id]))
        .optional(),
    limit: z.coerce.number().int().min(1).max(2000).default(1000),
});

export const datedQuery = pageQuery.extend({ from: day.optional(), to: day.optional() });

export const pageOf = record => z.object({ items: z.array(record), next: z.string().nullable() });

export const noContent = { 204: z.null() };

/** The handler of a list that is never long enough to need pages. */
export const asOnePage = load => async request => ({ items: await load(request), next: null });

// The schemas of routes under /clients/:clientId.

export const listing = (record, querystring = z.object({})) => ({
    params: clientParams,
    querystring,
    response: { 200: pageOf(record) },
});

export const saving = (body, record) => ({ params: recordParams, body, response: { 200: record } });

export const deleting = { params: recordParams, response: noContent };
