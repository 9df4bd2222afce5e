import { mediaIdOf } from '@damson/domain/media';

import ApiError from '../api/ApiError';
import { fetchMediaLink } from '../api/media';
import { observable } from '../observable';
import { recordsKey } from './resources';

const IMAGE_FIELDS = { photos: 'path', meals: 'photoPath', messages: 'imagePath' };

const nameOf = (path, size) => `${mediaIdOf(path)}.${size}.jpg`;

const pathsInRecords = (cache, userId) =>
    Object.entries(IMAGE_FIELDS).flatMap(([resource, field]) =>
        cache.recordsUnder(recordsKey(userId, resource)).flatMap(record => record[field] ?? []),
    );

/**
 * The images on her phone: the full copy of each that is waiting to be sent, and thumbnails of her own.
 * A file stays only while a write or a cached record of hers points at it, so nothing else need remove one.
 */
export const openPrivateImages = async ({ user, http, outbox, cache, services }) => {
    const folder = await services.files.open(user.id);
    const state = observable({ names: new Set(await folder.list()), ownPaths: new Set() });
    const pickedButUnwritten = new Map();
    const downloads = new Map();
    let isOpen = true;

    const tidy = (...added) => {
        const waiting = outbox.get().flatMap(write => write.file?.path ?? []);
        for (const path of waiting.filter(written => pickedButUnwritten.has(written))) {
            services.mediaPicker.release(pickedButUnwritten.get(path));
            pickedButUnwritten.delete(path);
        }

        const ownPaths = new Set([...waiting, ...pathsInRecords(cache, user.id)]);
        const wanted = new Set([
            ...[...waiting, ...pickedButUnwritten.keys()].map(path => nameOf(path, 'full')),
            ...[...ownPaths].map(path => nameOf(path, 'thumb')),
        ]);
        const names = [...state.get().names, ...added];
        state.set({ ownPaths, names: new Set(names.filter(name => wanted.has(name))) });
        // One that will not go now is met again at the next start.
        names.filter(name => !wanted.has(name)).forEach(name => folder.remove(name).catch(() => {}));
    };

    const uriOf = (path, size) =>
        state.get().names.has(nameOf(path, size)) ? folder.uriOf(nameOf(path, size)) : null;

    const downloadThumbnail = async path => {
        const name = nameOf(path, 'thumb');
        const tryFreshLink = async () =>
            folder.download((await fetchMediaLink(http, path, 'thumb')).url, name);
        if (!(await tryFreshLink()) && !(await tryFreshLink())) {
            throw new ApiError({ status: 502, code: 'server_fault' });
        }
        // A download that ends after sign-out must not undo the wipe.
        await (isOpen ? tidy(name) : folder.remove(name));
    };

    const keepThumbnail = async path => {
        if (isOpen && !uriOf(path, 'thumb') && !downloads.has(path)) {
            downloads.set(
                path,
                downloadThumbnail(path).finally(() => downloads.delete(path)),
            );
        }
        await downloads.get(path);
    };

    // Ahead of need, so that the ghost and Compare work without signal on a phone that never showed them.
    const keepSnapshotThumbnails = async () => {
        for (const { path } of cache.recordsUnder([...recordsKey(user.id, 'photos'), 'snapshot'])) {
            await keepThumbnail(path);
        }
    };

    const stops = [
        outbox.subscribe(() => {
            const hasFullCopies = [...state.get().names].some(name => name.endsWith('.full.jpg'));
            return hasFullCopies && tidy();
        }),
        cache.queryClient.getQueryCache().subscribe(({ action, query }) => {
            const [, clientId, resource] = query.queryKey;
            if (action?.type === 'success' && clientId === user.id && IMAGE_FIELDS[resource]) {
                tidy();
                keepSnapshotThumbnails().catch(() => {});
            }
        }),
    ];
    tidy();
    services.mediaPicker.releaseAll();

    return {
        get: state.get,
        subscribe: state.subscribe,
        uriOf,
        keepThumbnail,

        /** Copies a picked image in, for a write that is about to point at `path`. */
        keep: async (picked, path) => {
            await folder.copy(picked.uri, nameOf(path, 'full'));
            pickedButUnwritten.set(path, picked);
            tidy(nameOf(path, 'full'));
        },

        isOnDisk: async path => (await folder.list()).includes(nameOf(path, 'full')),

        close: () => {
            isOpen = false;
            stops.forEach(stop => stop());
        },
    };
};

export const clearPrivateImages = ({ files, mediaPicker }, user) =>
    Promise.all([files.open(user.id).then(folder => folder.clear()), mediaPicker.releaseAll()]);
