import { randomUUID } from 'node:crypto';

import { smallJpeg } from '../support/images.js';

export default async ({ client, coach, today }) => {
    const upload = await client.upload('progress', await smallJpeg());
    const params = { id: randomUUID() };
    const body = { date: today, view: 'front', path: upload.path };
    await client.put(`${client.path}/photos/${params.id}`, body);

    const form = new FormData();
    form.append('file', new Blob([await smallJpeg()]), 'front.jpg');

    return [
        { route: 'POST /media', as: client, query: { purpose: 'progress', id: upload.id }, body: form },
        { route: 'GET /media/:id/link', as: coach, params: { id: upload.id } },
        { route: 'GET /media/:id/file', public: true },
        { route: 'GET /clients/:clientId/photos', as: coach },
        { route: 'PUT /clients/:clientId/photos/:id', as: client, params, body },
        { route: 'PATCH /clients/:clientId/photos/:id', as: client, params, body: { onlyMe: true } },
        { route: 'DELETE /clients/:clientId/photos/:id', as: client, params },
    ];
};
