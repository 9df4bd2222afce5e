import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';

import { connect } from '../db/connect.js';

/**
 * How sockets on different nodes hear each other. It has two connections of its own, so that it never
 * competes with a request: one listens, and one publishes, in order. Events are lost while the listener
 * is cut off, and `onRestored` is called once it is back.
 */
export const openNodeLink = ({ settings, log }, { onRestored }) => {
    const onError = err => log.warn({ err }, 'The link between nodes failed');
    const pool = connect({ url: settings.DATABASE_URL, poolSize: 2, onError }).$client;
    let listener = null;
    let listening;
    let wasCut = false;
    let lastQuery;

    const noteCut = () => {
        listener = null;
        wasCut = true;
    };

    const watch = async connection => {
        // The adapter never gives back a connection that has ended, which would use up the pool.
        connection.once('end', () => {
            noteCut();
            connection.release(true);
        });
        // Its first query is the adapter's LISTEN.
        await once(connection, 'drain');
        if (wasCut) {
            onRestored();
        }
    };

    const connectListener = () => {
        if (!listener) {
            listener = pool.connect();
            listening = listener.then(watch, noteCut).catch(onError);
        }
        return listener;
    };

    const query = (...statement) => {
        const result = pool.query(...statement);
        lastQuery = Promise.allSettled([result]);
        return result;
    };

    return {
        adapter: createAdapter({ connect: connectListener, query }, { errorHandler: onError }),
        /** Resolves once the current attempt to listen has ended, well or badly. */
        settled: () => listening,
        /** Resolves once the events emitted so far have left this node, or failed to. */
        published: async () => {
            await lastQuery;
            // A large event takes a second query.
            await nextTurn();
            await lastQuery;
        },
        close: () => pool.end(),
    };
};
