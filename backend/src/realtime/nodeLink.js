import { once } from 'node:events';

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

    return {
        adapter: createAdapter(
            { connect: connectListener, query: (...query) => pool.query(...query) },
            { errorHandler: onError },
        ),
        /** Resolves once the current attempt to listen has ended, well or badly. */
        settled: () => listening,
        close: () => pool.end(),
    };
};
