import { assign, newPlan, workoutsOf } from '../../backend/test/support/schedule.js';
import { makeVideo } from '../../backend/test/support/videos.js';
import {
    chooseFile,
    control,
    countTaps,
    expect,
    fill,
    goOffline,
    goOnline,
    openTab,
    shown,
    tap,
    test,
    TODAY,
} from '../support/journey.js';

const chooseVideo = (phone, button, buffer) => chooseFile(phone, button, buffer, 'video/quicktime');

const openPlans = async phone => {
    await openTab(phone, 'Library');
    await tap(phone, 'Plans', 'radio');
};

const stored = async (coach, shelf, name) =>
    (await coach.get(`/coach/${shelf}`)).items.find(record => (record.name ?? record.title) === name);

test('a new coach films an exercise, which plays for her client until she is offline', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const phone = await openPhone(coach);

    await openTab(phone, 'Library');
    await tap(phone, 'New exercise');
    await fill(phone, 'Name', 'Sofa squat');
    await fill(phone, 'Cues', 'Sit back slowly.');
    await chooseVideo(phone, 'Add a video', Buffer.from('A shopping list'));
    await tap(phone, 'Save');
    await expect(shown(phone, /Use MP4 or QuickTime/)).toBeVisible();

    await chooseVideo(phone, 'Replace video', await makeVideo());
    await phone.route('**/media?*', () => {}, { times: 1 });
    await tap(phone, 'Save');
    await expect(control(phone, 'progressbar', 'Video upload')).toBeVisible();
    await tap(phone, 'Cancel upload');
    await tap(phone, 'Save');
    await expect(shown(phone, 'Exercise saved')).toBeVisible();

    const exercise = await stored(coach, 'exercises', 'Sofa squat');
    const plan = await newPlan(coach, { weeks: 1 });
    plan.workouts[0].items[0].exerciseId = exercise.id;
    await assign(coach, client, await coach.put(`/coach/plans/${plan.id}`, plan), TODAY);

    const hers = await openPhone(client, { reducedMotion: 'no-preference' });
    await tap(hers, /^Start workout/);
    await expect(shown(hers, 'Sit back slowly.')).toBeVisible();
    await expect.poll(() => hers.locator('video').evaluate(video => video.currentTime)).toBeGreaterThan(0);
    await expect(hers.locator('video')).toHaveJSProperty('muted', true);

    await goOffline(hers);
    await expect(shown(hers, 'Video needs a connection.')).toBeVisible();
});

test('a draft survives a restart, and its first week becomes a 12-week plan within five taps', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach({ units: 'imperial' });
    const phone = await openPhone(coach);

    await openPlans(phone);
    await tap(phone, 'New plan');
    await fill(phone, 'Plan name', 'Spring strength');
    await tap(phone, 'Add a workout on Monday');
    await fill(phone, 'Search exercises', 'goblet');
    await tap(phone, /^Goblet squat/, 'checkbox');
    await fill(phone, 'Search exercises', 'Doorway hang');
    await tap(phone, 'Create “Doorway hang”');
    await tap(phone, 'Time', 'radio');
    await tap(phone, 'Create');
    await tap(phone, 'Add 2 exercises');

    await tap(phone, /^Goblet squat 3 × 10/);
    await fill(phone, 'Reps per set', '8.5');
    await fill(phone, 'Suggested weight', '12,5');
    await tap(phone, 'Increase Rest in seconds');
    await tap(phone, 'Set target');
    await expect(shown(phone, 'Enter a whole number from 1 to 200.')).toBeVisible();
    await fill(phone, 'Reps per set', '8');
    await tap(phone, 'Set target');
    await expect(shown(phone, '3 × 8 · rest 75 s · 12.5 lb')).toBeVisible();
    await tap(phone, 'Reorder');
    await tap(phone, 'Move Doorway hang up');
    await tap(phone, 'Done');

    await tap(phone, 'Options for Workout A on Monday');
    await tap(phone, 'Copy to other days');
    await tap(phone, 'Thursday', 'checkbox');
    await tap(phone, 'Copy');
    await expect(control(phone, 'button', 'Options for Workout A on Thursday')).toBeVisible();

    await goOffline(phone);
    await tap(phone, 'Save plan');
    await tap(phone, 'Save anyway');
    await expect(shown(phone, /^This needs a connection/)).toBeVisible();
    await phone.reload();
    await openPlans(phone);
    await tap(phone, /^Spring strength.*Draft/);
    await goOnline(phone);

    const taps = await countTaps(phone);
    await tap(phone, 'Repeat week');
    await tap(phone, 'Up to week 12', 'radio');
    await tap(phone, 'Repeat');
    await expect(control(phone, 'radio', 'Week 12')).toBeAttached();
    await tap(phone, 'Save plan');
    await expect(control(phone, 'button', 'Assign')).toBeVisible();
    expect(await taps()).toBeLessThanOrEqual(5);

    const plan = await stored(coach, 'plans', 'Spring strength');
    expect([plan.weeks, plan.workouts.length]).toEqual([12, 24]);
    expect(plan.workouts.at(-1)).toMatchObject({
        week: 12,
        dayOfWeek: 4,
        items: [{ seconds: 30 }, { reps: 8, restSec: 75, suggestedKg: expect.closeTo(5.67) }],
    });
});

test('editing a plan in use offers to update upcoming workouts, and a duplicate leaves them alone', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await assign(coach, client, await newPlan(coach, { weeks: 3 }), TODAY);
    server.setClock('2027-01-13T09:00:00Z');
    const herSets = async () => (await workoutsOf(client)).map(workout => workout.items[0].sets);
    const phone = await openPhone(coach);

    await openPlans(phone);
    await tap(phone, /^Mondays.*1 client/);
    await tap(phone, /^Mon Legs/);
    await tap(phone, /^Box squat/);
    await tap(phone, 'Increase Sets');
    await tap(phone, 'Set target');
    await tap(phone, 'Done');
    await tap(phone, 'Repeat week');
    await expect(shown(phone, /replaces the 2 workouts/)).toBeVisible();
    await tap(phone, 'Repeat');
    await tap(phone, 'Save plan');
    await tap(phone, /^Update upcoming workouts/);
    await expect.poll(herSets).toEqual([3, 4, 4]);
    await expect(control(phone, 'button', 'Assign')).toBeVisible();

    await tap(phone, 'Plan options');
    await tap(phone, 'Duplicate plan');
    await tap(phone, 'Save plan');
    await expect
        .poll(() => stored(coach, 'plans', 'Mondays (copy)'))
        .toMatchObject({ weeks: 3, clientCount: 0 });
    await tap(phone, 'Assign');
    await expect(shown(phone, /^Helen/)).toBeVisible();
});
