import { groupBy } from '@damson/domain/lists';
import { and, eq } from 'drizzle-orm';

import { recordsAmong, saveRecords } from '../db/bulk.js';
import { withScheduleOf } from '../db/schedule.js';
import { dailyStats, deviceLinks, importLedger } from '../db/schema/devices.js';
import { fingerprintOf, KINDS } from './kinds.js';
import { readRecord } from './readRecord.js';

const idsOf = entries => entries.map(({ row }) => row.id);

/** A day keeps each source's newest steps and newest sleep, which may come in separate records. */
const storeStats = async (tx, entries) => {
    const days = groupBy(
        entries.map(({ row }) => row),
        ({ date, source }) => date + source,
    );
    const rows = [...days.values()].map(reports => {
        const { clientId, date, source } = reports[0];
        const newest = field => reports.findLast(report => report[field] !== null)?.[field] ?? null;
        return { clientId, date, source, steps: newest('steps'), sleepMin: newest('sleepMin') };
    });
    await saveRecords(tx, dailyStats, rows, { by: ['clientId', 'date', 'source'], keepsKnown: true });
    return entries;
};

/** A record that came in before is replaced only while it is still there, exactly as it came. */
const storeUnlessHers = async (tx, entries, { clientId, kind, ledger }) => {
    const { table } = KINDS[kind];
    const returning = idsOf(entries).filter(id => ledger.has(id));
    const present = await tx
        .select()
        .from(table)
        .where(recordsAmong(table, clientId, returning))
        .for('update');
    const untouched = new Set(
        present.filter(row => fingerprintOf(kind, row) === ledger.get(row.id)).map(row => row.id),
    );
    const stored = entries.filter(({ row }) => !ledger.has(row.id) || untouched.has(row.id));
    await saveRecords(
        tx,
        table,
        stored.map(({ row }) => row),
    );
    return stored;
};

const storeChanges = async (tx, clientId, entries) => {
    const known = await tx
        .select()
        .from(importLedger)
        .where(recordsAmong(importLedger, clientId, idsOf(entries)));
    const ledger = new Map(known.map(({ id, fingerprint }) => [id, fingerprint]));
    const changed = entries.filter(({ row, fingerprint }) => ledger.get(row.id) !== fingerprint);

    const stored = [];
    for (const [kind, ofKind] of groupBy(changed, entry => entry.kind)) {
        const store = KINDS[kind].table ? storeUnlessHers : storeStats;
        stored.push(...(await store(tx, ofKind, { clientId, kind, ledger })));
    }
    await saveRecords(
        tx,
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

    return withScheduleOf(app.db, clientId, async tx => {
        const { added, updated } = await storeChanges(tx, clientId, [...entries.values()]);
        await tx
            .update(deviceLinks)
            .set({ lastSyncAt: now.toISOString() })
            .where(and(eq(deviceLinks.clientId, clientId), eq(deviceLinks.provider, provider)));
        return { added, updated, skipped: records.length - added - updated - rejected.length, rejected };
    });
};
