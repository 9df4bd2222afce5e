import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { stringify } from 'csv-stringify/sync';
import { ZipFile } from 'yazl';

import { fileOf } from '../media/uploads.js';
import { sheetsOf } from './sheets.js';

const CSV = { escape_formulas: true, quoted_string: true, cast: { boolean: String } };

// Each piece makes a trip to the thread that compresses it, which for a single row costs more than the work.
const ROWS_A_PIECE = 500;

function* csvPiecesOf(rows) {
    const columns = [...new Set(rows.flatMap(Object.keys))];
    for (let start = 0; start < rows.length; start += ROWS_A_PIECE) {
        // Without the byte order mark, Excel misreads accents.
        const opening = start === 0 && { bom: true, header: true };
        yield stringify(rows.slice(start, start + ROWS_A_PIECE), { ...CSV, ...opening, columns });
    }
}

const csvOf = rows => Readable.from(csvPiecesOf(rows), { objectMode: false });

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
