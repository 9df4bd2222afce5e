import { exerciseInput } from '@damson/domain/schemas/exercises';
import { workoutItems } from '@damson/domain/schemas/workoutItems';
import { eq } from 'drizzle-orm';

import { exercises, plans } from '../src/db/schema/library.js';
import { addStarterLibrary } from '../src/starters/addStarterLibrary.js';
import { testServer } from './support/testServer.js';

const server = testServer();

test('the starters pass the schemas of a coach’s own edits', async () => {
    const coach = await server.newCoach();
    await addStarterLibrary(server.app, coach.id);
    const hers = table => server.app.db.select().from(table).where(eq(table.coachId, coach.id));

    expect(exerciseInput.array().parse(await hers(exercises))).toHaveLength(24);
    const items = (await hers(plans)).flatMap(plan => plan.workouts.map(workout => workout.items));
    expect(workoutItems.array().parse(items)).toHaveLength(68);
});
