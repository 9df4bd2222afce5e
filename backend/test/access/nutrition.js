import { randomUUID } from 'node:crypto';

import { smallJpeg } from '../support/images.js';

export default async ({ client, coach, today }) => {
    const { path: photoPath } = await client.upload('meal', await smallJpeg());
    const meal = {
        params: { id: randomUUID() },
        body: { date: today, slot: 'lunch', name: 'Lentil soup', kcal: 320, photoPath },
    };
    const target = {
        params: { id: randomUUID() },
        body: { kcal: 1750, proteinG: 110, carbsG: 185, fatG: 63 },
    };
    await client.put(`${client.path}/meals/${meal.params.id}`, meal.body);
    await coach.put(`${client.path}/nutrition-targets/${target.params.id}`, target.body);

    return [
        { route: 'GET /clients/:clientId/meals', as: coach },
        { route: 'PUT /clients/:clientId/meals/:id', as: client, ...meal },
        { route: 'DELETE /clients/:clientId/meals/:id', as: client, params: meal.params },
        { route: 'GET /clients/:clientId/nutrition-targets', as: client },
        { route: 'PUT /clients/:clientId/nutrition-targets/:id', as: coach, ...target },
        { route: 'DELETE /clients/:clientId/nutrition-targets/:id', as: coach, params: target.params },
    ];
};
