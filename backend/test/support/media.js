import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { smallJpeg } from './images.js';

export const formOf = (bytes, field = 'file') => {
    const form = new FormData();
    form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
    return form;
};

export const filesOnDisk = async ({ app }) =>
    (await readdir(app.settings.MEDIA_DIR, { recursive: true, withFileTypes: true }))
        .filter(entry => entry.isFile())
        .map(entry => path.join(entry.parentPath, entry.name))
        .sort();

export const download = async (person, mediaPath, size = 'full') => {
    const { url } = await person.get(`${mediaPath}/link?size=${size}`);
    return Buffer.from(await (await fetch(url)).arrayBuffer());
};

/** Uploads an image and stores it as one of her progress photos. */
export const addPhoto = async (client, { id = randomUUID(), bytes, ...fields }) => {
    const upload = await client.upload('progress', bytes ?? (await smallJpeg()));
    return client.put(`${client.path}/photos/${id}`, { view: 'front', path: upload.path, ...fields });
};
