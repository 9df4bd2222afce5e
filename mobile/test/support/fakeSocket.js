import { EventEmitter } from 'node:events';

const sockets = new Set();
let answers = {};
let isReachable = true;
let connections = 0;

/** Stands in for socket.io-client's socket, as far as the app uses it. */
class FakeSocket extends EventEmitter {
    connected = false;
    active = false;

    connect() {
        this.active = true;
        sockets.add(this);
        Promise.resolve().then(() => this.accept());
        return this;
    }

    disconnect() {
        this.active = false;
        sockets.delete(this);
        this.drop('io client disconnect');
        return this;
    }

    timeout() {
        return this;
    }

    async emitWithAck(event, payload) {
        socketServer.received.push({ event, payload });
        return answers[event] ? answers[event](payload) : payload;
    }

    accept() {
        if (isReachable && this.active && !this.connected) {
            Object.assign(this, { connected: true, id: `socket-${++connections}` });
            this.emit('connect');
        }
    }

    drop(reason) {
        if (this.connected) {
            Object.assign(this, { connected: false, id: undefined });
            this.emit('disconnect', reason);
        }
    }
}

export const io = () => new FakeSocket();

/** The server's end of every fake socket. It starts afresh for each test. */
export const socketServer = {
    received: [],
    /** Acknowledges `event` with what `answer(payload)` gives. If that throws, the answer is lost. */
    on: (event, answer) => {
        answers[event] = answer;
    },
    emit: (event, payload) => sockets.forEach(socket => socket.connected && socket.emit(event, payload)),
    goDown: () => {
        isReachable = false;
        sockets.forEach(socket => socket.drop('transport close'));
    },
    comeBack: () => {
        isReachable = true;
        sockets.forEach(socket => socket.accept());
    },
    reset: () => {
        socketServer.received = [];
        answers = {};
        isReachable = true;
    },
};
