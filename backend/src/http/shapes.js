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
