import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { stringify } from 'csv-stringify';
import { ZipFile } from 'yazl';

import { fileOf } from '../media/uploads.js';
import { sheetsOf } from './sheets.js';

// Without the byte order mark, Excel misreads accents.
const CSV = {
    bom: true,
    header: true,
    escape_formulas: true,
    quoted_string: true,
    cast: { boolean: String },
};

const csvOf = rows =>
    Readable.from(rows).compose(stringify({ ...CSV, columns: [...new Set(rows.flatMap(Object.keys))] }));

async function* entriesOf(app, user) {
    for await (const [sheet, rows] of sheetsOf(app, user)) {
        const pathField = Object.keys(rows[0] ?? {}).find(field => /path$/i.test(field));

        for (const row of rows.filter(record => record[pathField])) {
            const file = await fileOf(app, row[pathField]);
            if (file) {
                row[pathField] =
                    `${sheet}/${[row.date, row.view, row.id].filter(Boolean).join('_')}${extname(file)}`;
                yield { name: row[pathField], content: createReadStream(file), compress: false };
            }
        }
        if (rows.length > 0) {
            yield { name: `${sheet}.csv`, content: csvOf(rows), compress: true };
        }
    }
}

/** A zip of her records and their files, made only as fast as it is read. A fault cuts the stream off. */
export const archiveOf = (app, user) => {
    const zip = new ZipFile();
    const closing = new AbortController();
    zip.outputStream.once('close', () => closing.abort());

    const fill = async () => {
        for await (const { name, content, compress } of entriesOf(app, user)) {
            zip.addReadStream(content, name, { compress, mtime: app.now() });
            await finished(addAbortSignal(closing.signal, content));
        }
        zip.end();
    };
    const cutOff = error => zip.outputStream.destroy(error);

    zip.on('error', cutOff);
    fill().catch(cutOff);
    return zip.outputStream;
};
