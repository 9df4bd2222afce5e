import { fileURLToPath } from 'node:url';

import { build, createLogger, createServer, preview, transformWithOxc } from 'vite';

import { LOOPBACK } from './settings.js';

// The `.web` files are the libraries' own. Damson has none.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.js', '.mjs', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

const jsxInJs = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: { id: { include: /\.js$/, exclude: /node_modules|\0/ } },
        handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
    },
};

// Closing a tab cuts its socket, which the proxy reports with a stack trace.
const logger = createLogger('error');
const customLogger = {
    ...logger,
    error: (message, details) =>
        ['ECONNRESET', 'EPIPE'].includes(details?.error?.code) || logger.error(message, details),
};

const config = mode => ({
    configFile: false,
    mode,
    logLevel: 'error',
    customLogger,
    root: fileURLToPath(new URL('../browser', import.meta.url)),
    define: { global: 'globalThis', __DEV__: mode === 'development' },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
        include: ['react/jsx-runtime'],
        rolldownOptions: { resolve: { extensions }, moduleTypes },
    },
    plugins: [jsxInJs],
});

export const buildPreview = outDir =>
    build({
        ...config('production'),
        build: { outDir, emptyOutDir: true, rolldownOptions: { moduleTypes } },
    });

const mailboxFeed = mails => {
    const serve = ({ middlewares }) => {
        middlewares.use('/mailbox.json', (request, response) =>
            response.setHeader('content-type', 'application/json').end(JSON.stringify(mails)),
        );
    };
    return { name: 'mailbox-feed', configureServer: serve, configurePreviewServer: serve };
};

/** Serves the app from `builtIn`, or else from source with hot reload. The API shares its origin. */
export const servePreview = async ({ port, apiUrl, mails, builtIn }) => {
    const proxy = {
        '^/(auth|me|coach|clients|media|health|openapi.json|socket.io)([/?]|$)': { target: apiUrl, ws: true },
    };
    const address = { host: LOOPBACK, port, strictPort: true, proxy };
    const plugins = [jsxInJs, mailboxFeed(mails)];

    if (builtIn) {
        return preview({ ...config('production'), plugins, preview: address, build: { outDir: builtIn } });
    }
    const server = await createServer({ ...config('development'), plugins, server: address });
    return server.listen();
};
