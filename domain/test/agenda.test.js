import { agendaFor, progressThisWeek } from '../src/agenda.js';

const TUESDAY = '2027-01-12';
const on = (day, state, fields) => ({ date: `2027-01-${day}`, state, ...fields });

test('a rest day offers yesterday’s missed workout and names the next one that is still on', () => {
    const workouts = [on('10', 'missed'), on('11', 'missed'), on('13', 'skipped'), on('15', 'scheduled')];
    expect(agendaFor(workouts, TUESDAY)).toEqual({
        due: [],
        settled: [],
        missed: [workouts[1]],
        next: workouts[3],
        isRestDay: true,
    });
});

test('a day on which she caught up is no rest day, and counts in the week she did it', () => {
    const workouts = [
        on('10', 'completed', { log: { date: TUESDAY } }),
        on('15', 'scheduled'),
        on('18', 'scheduled'),
    ];
    expect(agendaFor(workouts, TUESDAY).isRestDay).toBe(false);
    expect(progressThisWeek(workouts, TUESDAY)).toEqual({ done: 1, total: 2 });
});

test('a paused plan asks nothing of her', () => {
    const paused = { pausedOn: TUESDAY };
    const workouts = [
        on('11', 'missed', paused),
        on('12', 'scheduled', paused),
        on('15', 'scheduled', paused),
    ];
    expect(agendaFor(workouts, TUESDAY)).toMatchObject({ due: [], missed: [], next: undefined });
});
