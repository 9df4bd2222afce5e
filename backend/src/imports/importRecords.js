import { groupBy } from '@damson/domain/lists';

import { recordsAmong, saveRecords } from '../db/bulk.js';
import { dailyStats, importLedger } from '../db/schema/devices.js';
import { noteSync } from '../services/deviceLinks.js';
import { fingerprintOf, KINDS } from './kinds.js';
import { readRecord } from './readRecord.js';

const idsOf = entries => entries.map(({ row }) => row.id);

/** A day keeps each source's newest steps and newest sleep, which may come in separate records. */
const storeStats = async (db, entries) => {
    const days = groupBy(
        entries.map(({ row }) => row),
        ({ date, source }) => date + source,
    );
    const rows = [...days.values()].map(reports => {
        const { clientId, date, source } = reports[0];
        const newest = field => reports.findLast(report => report[field] !== null)?.[field] ?? null;
        return { clientId, date, source, steps: newest('steps'), sleepMin: newest('sleepMin') };
    });
    await saveRecords(db, dailyStats, rows, { by: ['clientId', 'date', 'source'], keepsKnown: true });
    return entries;
};

/** A record that came in before is replaced only while it is still there, exactly as it came. */
const storeUnlessHers = async (db, entries, { clientId, kind, ledger }) => {
    const { table } = KINDS[kind];
    const returning = idsOf(entries).filter(id => ledger.has(id));
    const present = await db
        .select()
        .from(table)
        .where(recordsAmong(table, clientId, returning));
    const untouched = new Set(
        present.filter(row => fingerprintOf(kind, row) === ledger.get(row.id)).map(row => row.id),
    );
    const stored = entries.filter(({ row }) => !ledger.has(row.id) || untouched.has(row.id));
    await saveRecords(
        db,
        table,
        stored.map(({ row }) => row),
    );
    return stored;
};

const storeChanges = async (db, clientId, entries) => {
    const known = await db
        .select()
        .from(importLedger)
        .where(recordsAmong(importLedger, clientId, idsOf(entries)));
    const ledger = new Map(known.map(({ id, fingerprint }) => [id, fingerprint]));
    const changed = entries.filter(({ row, fingerprint }) => ledger.get(row.id) !== fingerprint);

    const stored = [];
    for (const [kind, ofKind] of groupBy(changed, entry => entry.kind)) {
        const store = KINDS[kind].table ? storeUnlessHers : storeStats;
        stored.push(...(await store(db, ofKind, { clientId, kind, ledger })));
    }
    await saveRecords(
        db,
        importLedger,
        stored.map(({ row, fingerprint }) => ({ id: row.id, clientId, fingerprint })),
    );
    const updated = idsOf(stored).filter(id => ledger.has(id)).length;
    return { added: stored.length - updated, updated };
};

/** Stores what is good and new among a provider's records, and reports on all of them. */
export const importRecords = async (app, { id: clientId, timeZone }, { provider, records }, today) => {
    const now = app.now();
    const entries = new Map();
    const rejected = [];
    records.forEach((record, index) => {
        // Of two readings that name no time, the later in the list is the newer.
        const receivedAt = new Date(now.getTime() + index).toISOString();
        const { refusal, ...entry } = readRecord(record, { clientId, provider, timeZone, today, receivedAt });
        if (refusal) {
            rejected.push({ index, ...entry, ...refusal.toJSON() });
        } else {
            entries.set(entry.row.id, entry);
        }
    });

    const { added, updated } = await storeChanges(app.db, clientId, [...entries.values()]);
    const skipped = records.length - added - updated - rejected.length;
    return { added, updated, skipped, rejected, link: await noteSync(app, clientId, provider) };
};
