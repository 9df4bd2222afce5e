/**
 * A write is `{ resource, clientId, recordId, path, action, fields, file?, refusal?, order }`, and its
 * action is 'put', 'patch' or 'delete'. A record has at most one waiting: a second is merged into it.
 */

export const keyOf = write => `${write.resource}/${write.recordId}`;

/** As a tick is beneath its habit. */
export const isBeneath = (write, parent) => write.path.startsWith(`${parent.path}/`);

/** What `earlier` and then `later` add up to, in the earlier one's place in the queue. */
export const mergeWrites = (earlier, later) => {
    const { refusal, ...waiting } = earlier;

    if (later.action === 'delete' || (earlier.action === 'delete' && later.action === 'put')) {
        return { ...later, order: earlier.order };
    }
    if (earlier.action === 'delete') {
        return waiting;
    }
    const replacesFile =
        earlier.file && ![undefined, earlier.file.path].includes(later.fields[earlier.file.field]);
    return {
        ...waiting,
        action: earlier.action === 'put' ? 'put' : later.action,
        fields: { ...earlier.fields, ...later.fields },
        file: later.file ?? (replacesFile ? undefined : earlier.file),
    };
};

/** The records as they will be once the writes have landed. Each one touched has its `pending` write. */
export const overlay = (records, writes) => {
    if (writes.length === 0) {
        return records;
    }
    const byId = new Map(records.map(record => [record.id, record]));
    for (const write of writes) {
        const { action, recordId: id, clientId } = write;
        if (action === 'delete') {
            byId.delete(id);
        } else if (action === 'put' || byId.has(id)) {
            byId.set(id, { ...byId.get(id), id, clientId, ...write.fields, pending: write });
        }
    }
    return [...byId.values()];
};
