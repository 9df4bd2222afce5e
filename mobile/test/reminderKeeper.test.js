import deviceStorage from '../src/offline/deviceStorage';
import { createReminderKeeper } from '../src/offline/reminderKeeper';
import { fakePush } from './support/fakePush';

const at = time => `2027-01-11T${time}:00.000Z`;
const walkAt = time => ({ id: 'walk', at: at(time) });

let push;
const restart = () => createReminderKeeper({ push, storage: deviceStorage });

beforeEach(async () => {
    push = fakePush();
    await deviceStorage.clear();
    jest.setSystemTime(new Date(at('12:00')));
});

test('a reminder that has rung stays on show, also through a restart, until it is done', async () => {
    await restart()([walkAt('18:00')]);
    jest.setSystemTime(new Date(at('18:05')));
    const keep = restart();

    await keep([walkAt('18:00')]);
    expect(push.schedule).toHaveBeenCalledTimes(1);
    expect(push.held.size).toBe(1);

    await keep([]);
    expect(push.held.size).toBe(0);
});

test('a reminder moved to a time that has gone does not ring at its old one', async () => {
    const keep = restart();
    keep([walkAt('18:00')]);
    await keep([walkAt('08:00')]);

    expect(push.held.size).toBe(0);
});

test('what was set before the app died midway can still be cancelled', async () => {
    push.schedule.mockImplementationOnce(async reminder => {
        push.held.set(reminder.id, reminder);
        throw new Error('Killed');
    });
    await expect(restart()([walkAt('18:00')])).rejects.toThrow('Killed');
    await restart()([]);

    expect(push.held.size).toBe(0);
});
