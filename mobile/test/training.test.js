import { addDays } from '@damson/domain/dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import { Vibration } from 'react-native';

import { HELEN } from './support/people';
import { renderApp, settle } from './support/renderApp';

const today = moment().format('YYYY-MM-DD');
const clientId = HELEN.id;
const NAMES = ['Squat', 'Row', 'Press'];

const lastWeek = {
    id: 'earlier',
    clientId,
    title: 'Last week',
    date: addDays(today, -7),
    startedAt: `${addDays(today, -7)}T12:00:00.000Z`,
    endedAt: `${addDays(today, -7)}T12:30:00.000Z`,
    sets: [1, 2].map(setNo => ({ exerciseId: 'Squat', setNo, weightKg: 30, reps: 12 })),
};

const open = ({ restSec = 90, ...options } = {}) => {
    const items = NAMES.map(exerciseId => ({ exerciseId, sets: 3, reps: 10, restSec, suggestedKg: 5 }));
    const records = {
        exercises: NAMES.map(name => ({ id: name, name, type: 'reps', cues: '', loadKind: 'per_dumbbell' })),
        assignments: [
            {
                id: 'plan',
                clientId,
                title: 'Plan',
                weeks: 1,
                status: 'active',
                startDate: today,
                endDate: addDays(today, 6),
            },
        ],
        'scheduled-workouts': [
            {
                id: 'due',
                clientId,
                assignmentId: 'plan',
                week: 1,
                date: today,
                title: 'Full body',
                state: 'scheduled',
                items,
            },
        ],
        'workout-logs': [lastWeek],
    };
    return renderApp({ records, ...options });
};

const press = async (...names) => {
    for (const name of names) {
        const found = await waitFor(
            () => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1),
        );
        await waitFor(() => expect(found).toBeEnabled());
        fireEvent.press(found);
        await settle();
    }
};

const savedLog = async api => {
    await waitFor(() => expect(api.records['workout-logs']).toHaveLength(2), { timeout: 5000 });
    return api.records['workout-logs'][0];
};

/** Moves the clock on without running a timer, as a locked phone does. */
const sleepFor = seconds => {
    const RealDate = Date;
    global.Date = class extends RealDate {
        static now = () => RealDate.now() + seconds * 1000;

        constructor(...parts) {
            super(...(parts.length > 0 ? parts : [Date.now()]));
        }
    };
};

const { Date: TrueDate } = global;
afterEach(() => {
    global.Date = TrueDate;
});

test('a workout killed after 4 of 9 sets resumes next day, and is saved on its own day', async () => {
    const { api, services, restart } = await open();
    await press('Start workout', 'Try 32.5 kg × 10', 'Log set 1', 'Log set 2', 'Log set 3', 'Log set 1');
    expect(services.keepAwake.activate).toHaveBeenCalled();
    expect(screen.getByText('Weight per dumbbell')).toBeOnTheScreen();

    sleepFor(86_400);
    await restart();
    expect(await screen.findByText('4 of 9 sets logged')).toBeOnTheScreen();
    await press('Resume');
    expect(screen.getByText('Exercise 2 of 3')).toBeOnTheScreen();

    await press('Finish', 'Save workout');
    const log = await savedLog(api);
    expect(log.date).toBe(today);
    expect(log.sets.map(set => set.weightKg)).toEqual([32.5, 32.5, 32.5, 5]);
    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(
        services.keepAwake.activate.mock.calls.length,
    );
});

test('she edits, removes and adds sets and skips an exercise, and her note outlives a restart', async () => {
    const { api, restart } = await open();
    await press('Start workout', 'Log set 1', 'Decrease Reps', 'Log set 2', /^Set 2: 30 kg × 9/);
    fireEvent.changeText(screen.getAllByLabelText('Weight')[0], '35');
    await press('Save');
    await waitFor(() => expect(screen.queryByText('Remove set')).not.toBeOnTheScreen());
    await press(/^Set 1: 30 kg × 10/, 'Remove set');
    await screen.findByLabelText(/^Set 1: 35 kg × 9/);

    await press('Options for Squat', 'Add a set');
    await waitFor(() => expect(screen.getAllByText('To do').length).toBe(2));
    await press('Options for Squat', 'Skip this exercise');
    await screen.findByText('Exercise 2 of 3');
    await press('Finish', 'Hard');
    fireEvent.changeText(screen.getByLabelText('Note'), ' Short on time ');

    await restart();
    await press('Save', 'Save workout');
    expect(await savedLog(api)).toMatchObject({
        sets: [{ setNo: 1, weightKg: 35, reps: 9 }],
        effort: 4,
        note: 'Short on time',
    });
});

test('a 90 s rest has 30 s left after the phone was locked for 60', async () => {
    await open();
    await press('Start workout');
    const loggedAt = Date.now();
    await press('Log set 1');
    sleepFor(60);

    const left = Number((await screen.findByText(/^0:\d\d$/)).props.children.slice(2));
    expect(left).toBeLessThanOrEqual(30);
    expect(left).toBeGreaterThanOrEqual(90 - (Date.now() - loggedAt) / 1000);

    await press('Skip the rest');
    expect(screen.queryByText(/^0:\d\d$/)).toBeNull();
});

test('the end of a rest vibrates, even when she has left the player', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    await open({ restSec: 1 });
    await press('Start workout', 'Log set 1', 'Leave the workout open');

    await waitFor(() => expect(vibrate).toHaveBeenCalledTimes(1), { timeout: 5000 });
});

test('her summary waits neither for a slow server nor for a 500', async () => {
    const { api } = await open();
    await press('Start workout', 'Increase Weight', 'Log set 1');
    api.delay(300);
    const recover = api.fail(/PUT .*workout-logs/, 500);

    await press('Finish', 'Save workout');
    expect(await screen.findByText('New best: Squat')).toBeOnTheScreen();
    expect(api.records['workout-logs']).toHaveLength(1);

    recover();
    expect((await savedLog(api)).sets).toMatchObject([{ weightKg: 32.5, reps: 10 }]);
});

test('discarding a workout puts it back in her plan, and its overview starts it afresh', async () => {
    const { api } = await open();
    await press('Start workout', 'Log set 1', 'Leave the workout open', 'Discard');
    await waitFor(() => expect(api.records['scheduled-workouts'][0].state).toBe('scheduled'));

    await press('Full body');
    expect(screen.getAllByText('3 × 10 · rest 90 s')).toHaveLength(3);
    await press('Start workout', 'All exercises', 'Press');
    expect(await screen.findByText('Exercise 3 of 3')).toBeOnTheScreen();
    expect(api.records['workout-logs']).toEqual([lastWeek]);
});

test('history keeps her recent logs through a 500, and she can chart, correct and delete one', async () => {
    const { api } = await open({ prepare: fake => fake.fail(/GET .*workout-logs/, 500) });
    await press('Plan', 'History', 'Exercises', 'Squat');
    expect(await screen.findByText('Personal bests')).toBeOnTheScreen();

    await press('30 kg × 12 · 30 kg × 12', 'Set 2: 30 kg × 12');
    fireEvent.changeText(await screen.findByLabelText('Weight'), '27,5');
    await press('Save');
    await waitFor(() =>
        expect(api.records['workout-logs'][0].sets).toMatchObject([
            { weightKg: 30, reps: 12 },
            { weightKg: 27.5, reps: 12 },
        ]),
    );

    await waitFor(() => expect(screen.queryByText('Remove set')).not.toBeOnTheScreen());
    await press('Edit details', 'Easy', 'Save');
    await waitFor(() =>
        expect(api.records['workout-logs'][0]).toMatchObject({
            effort: 2,
            startedAt: lastWeek.startedAt,
            endedAt: lastWeek.endedAt,
        }),
    );

    await press('Delete this log');
    await waitFor(() => expect(api.records['workout-logs']).toEqual([]));
});

test('a walk needs only its minutes', async () => {
    const { api } = await open();
    await press('Plan', 'History', 'Log an activity', 'Walk', 'Save');
    expect(await screen.findByText('Enter a whole number from 1 to 1,440.')).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('Minutes'), '40');
    await press('Save');
    expect(await savedLog(api)).toMatchObject({ title: 'Walk', date: today, sets: [] });
    expect(await screen.findByText('Activity logged')).toBeOnTheScreen();
});
