import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { day, sleepFor, TODAY } from './support/clock';
import { HELEN } from './support/people';
import { renderApp } from './support/renderApp';
import { openTab, press, pressEach, type } from './support/user';

const clientId = HELEN.id;
const NAMES = ['Squat', 'Row', 'Press'];

const lastWeek = {
    id: 'earlier',
    clientId,
    title: 'Last week',
    date: day(-7),
    startedAt: `${day(-7)}T12:00:00.000Z`,
    endedAt: `${day(-7)}T12:30:00.000Z`,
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
                startDate: TODAY,
                endDate: day(6),
            },
        ],
        'scheduled-workouts': [
            {
                id: 'due',
                clientId,
                assignmentId: 'plan',
                week: 1,
                date: TODAY,
                title: 'Full body',
                state: 'scheduled',
                items,
            },
        ],
        'workout-logs': [lastWeek],
    };
    return renderApp({ records, ...options });
};

const savedLog = async api => {
    await waitFor(() => expect(api.records['workout-logs']).toHaveLength(2));
    return api.records['workout-logs'][0];
};

test('a workout killed after 4 of 9 sets resumes next day, and is saved on its own day', async () => {
    const { api, services, restart } = await open();
    await pressEach('Start workout', 'Try 32.5 kg × 10', 'Log set 1', 'Log set 2', 'Log set 3', 'Log set 1');
    expect(services.keepAwake.activate).toHaveBeenCalled();
    expect(screen.getByText('Weight per dumbbell')).toBeOnTheScreen();

    sleepFor(86_400);
    await restart();
    expect(await screen.findByText('4 of 9 sets logged')).toBeOnTheScreen();
    await press('Resume');
    expect(screen.getByText('Exercise 2 of 3')).toBeOnTheScreen();

    await pressEach('Finish', 'Save workout');
    const log = await savedLog(api);
    expect(log.date).toBe(TODAY);
    expect(log.sets.map(set => set.weightKg)).toEqual([32.5, 32.5, 32.5, 5]);
    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(
        services.keepAwake.activate.mock.calls.length,
    );
});

test('she edits, removes and adds sets and skips an exercise, and her note outlives a restart', async () => {
    const { api, services, restart } = await open();
    await pressEach('Start workout', 'Log set 1', 'Decrease Reps', 'Log set 2', /^Set 2: 30 kg × 9/);
    fireEvent.changeText(screen.getAllByLabelText('Weight')[0], '35');
    await press('Save');
    await waitFor(() => expect(screen.queryByText('Remove set')).not.toBeOnTheScreen());
    await pressEach(/^Set 1: 30 kg × 10/, 'Remove set');
    await screen.findByLabelText(/^Set 1: 35 kg × 9/);
    expect(services.confirm).toHaveBeenLastCalledWith(expect.objectContaining({ title: 'Remove set 1?' }));

    await pressEach('Options for Squat', 'Add a set');
    await waitFor(() => expect(screen.getAllByText('To do').length).toBe(2));
    await pressEach('Options for Squat', 'Skip this exercise');
    await screen.findByText('Exercise 2 of 3');
    await press('Finish');
    await press('Hard', 'radio');
    await type('Note', ' Short on time ');

    await restart();
    await pressEach('Save', 'Save workout');
    expect(await savedLog(api)).toMatchObject({
        sets: [{ setNo: 1, weightKg: 35, reps: 9 }],
        effort: 4,
        note: 'Short on time',
    });
});

test('a 90 s rest has 30 s left after the phone was locked for 60', async () => {
    await open();
    await pressEach('Start workout', 'Log set 1');
    sleepFor(60);

    expect(await screen.findByText(/^0:\d\d$/)).toHaveTextContent('0:30');

    await press('Skip the rest');
    expect(screen.queryByText(/^0:\d\d$/)).toBeNull();
});

test('the end of a rest vibrates, even when she has left the player', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    await open({ restSec: 1 });
    await pressEach('Start workout', 'Log set 1', 'Leave the workout open');

    await waitFor(() => expect(vibrate).toHaveBeenCalledTimes(1));
});

test('her summary waits neither for a slow server nor for a 500', async () => {
    const { api } = await open();
    await pressEach('Start workout', 'Increase Weight', 'Log set 1');
    api.delay(300);
    const recover = api.fail(/PUT .*workout-logs/, 500);

    await pressEach('Finish', 'Save workout');
    expect(await screen.findByText('New best: Squat')).toBeOnTheScreen();
    expect(api.records['workout-logs']).toHaveLength(1);

    recover();
    expect((await savedLog(api)).sets).toMatchObject([{ weightKg: 32.5, reps: 10 }]);
});

test('discarding a workout puts it back in her plan, and its overview starts it afresh', async () => {
    const { api } = await open();
    await pressEach('Start workout', 'Log set 1', 'Leave the workout open', 'Discard');
    await waitFor(() => expect(api.records['scheduled-workouts'][0].state).toBe('scheduled'));

    await press('Full body');
    expect(screen.getAllByText('3 × 10 · rest 90 s')).toHaveLength(3);
    await pressEach('Start workout', 'All exercises', 'Press');
    expect(await screen.findByText('Exercise 3 of 3')).toBeOnTheScreen();
    expect(api.records['workout-logs']).toEqual([lastWeek]);
});

test('history keeps her recent logs through a 500, and she can chart, correct and delete one', async () => {
    const { api } = await open({ prepare: fake => fake.fail(/GET .*workout-logs/, 500) });
    await openTab('Plan');
    await press('History');
    await press('Exercises', 'radio');
    await press('Squat');
    expect(await screen.findByText('Personal bests')).toBeOnTheScreen();

    await pressEach('30 kg × 12 · 30 kg × 12', 'Set 2: 30 kg × 12');
    await type('Weight', '27,5');
    await press('Save');
    await waitFor(() =>
        expect(api.records['workout-logs'][0].sets).toMatchObject([
            { weightKg: 30, reps: 12 },
            { weightKg: 27.5, reps: 12 },
        ]),
    );

    await waitFor(() => expect(screen.queryByText('Remove set')).not.toBeOnTheScreen());
    await press('Edit details');
    await press('Easy', 'radio');
    await press('Save');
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
    await openTab('Plan');
    await pressEach('History', 'Log an activity');
    await press('Walk', 'radio');
    await press('Save');
    expect(await screen.findByText('Enter a whole number from 1 to 1,440.')).toBeOnTheScreen();

    await type('Minutes', '40');
    await press('Save');
    expect(await savedLog(api)).toMatchObject({ title: 'Walk', date: TODAY, sets: [] });
    expect(await screen.findByText('Activity logged')).toBeOnTheScreen();
});

test('two taps that arrive together log one set', async () => {
    const { api } = await open();
    await press('Start workout');
    const button = screen.getByRole('button', { name: 'Log set 1' });
    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });

    await pressEach('Finish', 'Save workout');
    expect((await savedLog(api)).sets).toHaveLength(1);
});
