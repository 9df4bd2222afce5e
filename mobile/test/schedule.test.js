import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { comeBackAfter, day, TODAY } from './support/clock';
import { fakePush } from './support/fakePush';
import { HELEN, JOANNA } from './support/people';
import { renderApp } from './support/renderApp';
import { onRoster } from './support/roster';
import { openTab, pick, press, sees, type } from './support/user';

const SQUAT = {
    id: '00000000-0000-4000-8000-0000000000e1',
    name: 'Box squat',
    type: 'reps',
    loadKind: 'single',
};
const items = [{ exerciseId: SQUAT.id, sets: 3, reps: 10, restSec: 60 }];
const logOn = date => ({
    id: 'log',
    date,
    startedAt: `${date}T07:00:00.000Z`,
    endedAt: `${date}T07:38:00.000Z`,
});

const workoutOn = (offset, fields) => ({
    id: `workout${offset}`,
    clientId: HELEN.id,
    assignmentId: 'assignment',
    week: 1,
    date: day(offset),
    title: 'Legs',
    items,
    state: 'scheduled',
    reminderTime: null,
    ...fields,
});

const onPlan = (workouts, fields) => ({
    assignments: [
        {
            id: 'assignment',
            clientId: HELEN.id,
            title: 'Gentle start',
            weeks: 2,
            startDate: day(-4),
            endDate: day(9),
            status: 'active',
            pauses: [],
            ...fields,
        },
    ],
    'scheduled-workouts': workouts,
    exercises: [SQUAT],
});

describe('a client', () => {
    test('sees today’s workout after a slow load, and all five states in her plan', async () => {
        const workouts = [
            workoutOn(-4, { state: 'completed', log: logOn(day(-4)) }),
            workoutOn(-3, { state: 'skipped' }),
            workoutOn(-2, { state: 'in_progress' }),
            workoutOn(-1),
            workoutOn(0),
        ];
        await renderApp({ records: onPlan(workouts), prepare: api => api.delay(300) });
        expect(screen.queryByText("Your coach hasn't assigned a plan yet.")).toBeNull();
        await sees('Week 1 of 2');
        await sees(/^Missed yesterday/);

        await openTab('Plan');
        await sees('1 of 5 workouts completed');
        for (const state of ['Completed', 'Skipped', 'In progress', 'Missed', 'Scheduled']) {
            await sees(state);
        }
    });

    test('finds Plan on the week that she turned to only until midnight', async () => {
        await renderApp({ records: onPlan([workoutOn(0), workoutOn(7, { week: 2 })]) });
        await openTab('Plan');
        await press('Later week');

        await comeBackAfter(3600);
        expect(screen.getByRole('button', { name: 'Later week' })).toBeDisabled();

        await comeBackAfter(24 * 3600);
        expect(screen.getByRole('button', { name: 'Later week' })).toBeEnabled();
    });

    test('can retry when her plan fails to load', async () => {
        let recover;
        await renderApp({ prepare: api => void (recover = api.fail(/snapshot/, 500)) });
        await openTab('Plan');
        await sees('This didn’t load');

        recover();
        await press('Retry');
        await sees("Your coach hasn't assigned a plan yet.");
    });

    test('gets a recap of a finished plan', async () => {
        const workouts = [workoutOn(-9, { state: 'completed', log: logOn(day(-9)) }), workoutOn(-5)];
        await renderApp({
            user: { ...HELEN, joinedCoachAt: `${day(-30)}T09:00:00.000Z` },
            records: onPlan(workouts, { startDate: day(-14), endDate: day(-1) }),
        });
        await sees('You finished Gentle start');
        await sees('38');
    });

    test('can look at the plan that follows hers', async () => {
        const records = onPlan([workoutOn(1), workoutOn(10, { assignmentId: 'next', title: 'Pull' })], {
            status: 'done',
        });
        const next = {
            id: 'next',
            title: 'Gym strength',
            status: 'active',
            startDate: day(10),
            endDate: day(23),
        };
        records.assignments.push({ ...records.assignments[0], ...next });
        await renderApp({ records });

        await openTab('Plan');
        await press(/Up next: Gym strength/);
        await sees('Pull');
    });

    test('sets a workout’s own reminder time', async () => {
        const { api } = await renderApp({ records: onPlan([workoutOn(0)]), services: { push: fakePush() } });
        await press('Options for Legs, Today');
        await press('Other time', 'radio');
        await pick(`${TODAY}T07:15`);

        await screen.findByLabelText('Remind me at: 07:15');
        await waitFor(() => expect(api.records['scheduled-workouts'][0].reminderTime).toBe('07:15'));
    });

    test('is offered no reminder by a build that cannot send one', async () => {
        await renderApp({ records: onPlan([workoutOn(0)]), services: { push: undefined } });
        await press('Options for Legs, Today');
        await sees('Skip this workout');
        expect(screen.queryByText(/18:00/)).toBeNull();
    });
});

describe('a coach', () => {
    const entry = fields =>
        onRoster(HELEN, {
            lastActivity: { kind: 'workout', date: day(-1) },
            week: { due: 4, done: 3, missed: 1 },

            ...fields,
        });
    const ZOE = entry({ id: 'zoe', displayName: 'Zoë Young' });
    const plans = [
        {
            id: 'plan',
            title: 'Gym strength',
            weeks: 1,
            workouts: [{ id: 'a', week: 1, dayOfWeek: 1, title: 'Pull', items }],
        },
    ];

    test('finds a client, reads her pain report, and keeps her tailoring when it fails to save', async () => {
        const helen = entry({
            reasons: ['pain'],
            unseenPain: { logId: 'log', date: day(-1), title: 'Legs', note: 'Left knee' },
        });
        const { api } = await renderApp({
            user: JOANNA,
            records: { ...onPlan([workoutOn(0), workoutOn(7)]), clients: [helen, ZOE] },
        });
        await sees('75%');
        await type('Search clients', 'MARSH ');
        expect(screen.queryByText('Zoë Young')).toBeNull();

        await press(/Helen Marsh/);
        await sees(/Felt pain yesterday · Legs\s“Left knee”/);
        await press('Whole plan');
        await sees('Manage');
        fireEvent.press(screen.getAllByText('Legs').at(0));
        api.fail(/PATCH .*scheduled-workouts/, 500, { times: 1 });
        await press('From now on', 'radio');
        await press('Save');
        await sees(/went wrong on our side/);

        await press('Save');
        await sees('Tailored for Helen');
        expect(api.sent(/^PATCH .*scheduled-workouts/).at(-1).body).toEqual({ items, fromNowOn: true });
    });

    test('is told whom an assignment failed for, and tries again for her alone', async () => {
        const { api } = await renderApp({ user: JOANNA, records: { clients: [entry(), ZOE], plans } });
        await press(/Helen Marsh/);
        await press('Assign a plan');
        await press(/Gym strength/, 'radio');
        await press(/Add or remove clients/);
        await press('Choose all');
        await press('Done');
        api.fail(/PUT \/clients\/zoe/, 500, { times: 1 });

        await press('Assign to 2 clients');
        await sees(/^Assigned to all but Zoë Young\./);
        await press('Assign to Zoë');
        await sees('Gym strength assigned to Zoë');

        const [, failed, retried, ...more] = api.sent(/^PUT .*assignments/);
        expect([retried.url, more]).toEqual([failed.url, []]);
    });

    test('removes her only client, and is shown her invite code', async () => {
        const { api } = await renderApp({
            user: JOANNA,
            records: { clients: [entry()] },
        });
        await press(/Helen Marsh/);
        await press('Remove client');

        await sees('PLUM 2345');
        expect(api.records.clients).toEqual([]);
    });
});
