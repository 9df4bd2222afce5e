import { assign, newPlan, workoutsOf } from '../../backend/test/support/schedule.js';
import { countTaps, expect, fill, shown, tap, test, TODAY } from '../support/journey.js';

test('a new coach assigns a starter plan within ten taps of her client joining', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const phone = await openPhone(coach);
    await expect(shown(phone, /^\w{4} \w{4}$/)).toBeVisible();
    const taps = await countTaps(phone);

    const herPhone = await openPhone(await server.newClient({ coach }));
    await expect(shown(herPhone, "Your coach hasn't assigned a plan yet.")).toBeVisible();

    await tap(phone, 'Helen Marsh Joined today No plan');
    await tap(phone, 'Assign a plan');
    await tap(phone, /^Strong foundations/, 'radio');
    await expect(shown(phone, 'Wednesday 20 Jan')).toBeVisible();
    await tap(phone, 'Start today');
    await tap(phone, 'Assign to Helen');

    await expect(shown(phone, '0 of 36 workouts completed')).toBeVisible();
    expect(await taps()).toBe(5);
    await expect(shown(herPhone, 'Week 1 of 12')).toBeVisible();
});

test('a coach pauses a plan, and resumes it ten days later on the same weekdays', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await assign(coach, client, await newPlan(coach), TODAY);
    const phone = await openPhone(coach);

    await tap(phone, /^Helen Marsh/);
    await tap(phone, 'Whole plan');
    await tap(phone, 'Manage');
    await tap(phone, /^Pause plan/);
    await expect(shown(phone, 'Plan paused')).toBeVisible();

    server.setClock('2027-01-21T09:00:00Z');
    await phone.clock.fastForward(10 * 86_400_000);
    const herPhone = await openPhone(client);
    await expect(shown(herPhone, 'Your plan is paused')).toBeVisible();

    await expect(shown(phone, 'her next workout is on Monday 25 Jan')).toBeVisible();
    await tap(phone, 'Resume plan');
    await expect(shown(herPhone, 'Next: Legs · Monday 25 Jan')).toBeVisible();
    expect((await workoutsOf(client)).map(({ state }) => state)).toEqual(Array(4).fill('scheduled'));
});

test('a coach assigns to two clients at once, and tailors for one of them from now on', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const helen = await server.newClient({ coach, healthNote: 'Sore left knee' });
    const ruth = await server.newClient({ coach, displayName: 'Ruth Bellamy' });
    await newPlan(coach, { weeks: 3 });
    const phone = await openPhone(coach);

    await tap(phone, /^Helen Marsh/);
    await tap(phone, 'Assign a plan');
    await tap(phone, /^Mondays/, 'radio');
    await tap(phone, /Add or remove clients/);
    await tap(phone, /^Ruth Bellamy/, 'checkbox');
    await tap(phone, 'Done');
    await tap(phone, 'Start today');
    await tap(phone, 'Assign to 2 clients');

    await tap(phone, 'Legs Today Scheduled');
    await expect(shown(phone, 'Sore left knee')).toBeVisible();
    await tap(phone, 'From now on', 'radio');
    await tap(phone, /^Box squat/);
    await fill(phone, 'Sets', '2');
    await tap(phone, 'Set target');
    await tap(phone, 'Save');
    await expect(shown(phone, 'Today · Tailored')).toBeVisible();

    const targetsOf = async client =>
        (await workoutsOf(client)).map(({ items: [item] }) => `${item.sets}×${item.reps}`);
    expect(await targetsOf(helen)).toEqual(['2×8', '2×9', '2×10']);
    expect(await targetsOf(ruth)).toEqual(['3×8', '3×9', '3×10']);
});
