import { getNote } from '../../../core/notes/notes';
import { DAY_MS, HOUR_MS } from '../../../core/reminders/durations';
import { startTicker } from '../../../core/reminders/ticker';
import { addReminder } from '../../support/records';
import { createTestVault, flushPromises } from '../../support/test_core';

const NOW = Date.parse('2027-01-08T09:00Z');

let core;
let onTick;

beforeEach(async () => {
    core = await createTestVault({ now: NOW, permission: 'denied' });
    onTick = jest.fn();
});

test('ticks at once, then on each whole second', () => {
    core.clock.advance(400);
    startTicker(core, onTick);

    [599, 1, 1000].forEach(core.clock.advance);

    expect(onTick.mock.calls).toEqual([[NOW + 400], [NOW + 1000], [NOW + 2000]]);
});

test('does not tick after it is stopped', () => {
    const stopTicker = startTicker(core, onTick);

    stopTicker();
    core.clock.advance(1000);

    expect(onTick).toHaveBeenCalledTimes(1);
});

test('can be stopped from within a tick', () => {
    const stopTicker = startTicker(core, onTick);
    onTick.mockImplementation(stopTicker);

    [1000, 1000].forEach(core.clock.advance);

    expect(onTick).toHaveBeenCalledTimes(2);
});

test('advances a repeat that comes due with notifications denied', async () => {
    const id = addReminder(core, { dueInMs: 1000, repeat: 'daily' });
    startTicker(core, onTick);

    core.clock.advance(1000);
    await flushPromises();

    expect(getNote(core, id).nextRemindAt).toBe(NOW + 1000 + DAY_MS);
});

test('advances a due repeat before the first tick', () => {
    const id = addReminder(core, { dueInMs: HOUR_MS, repeat: 'daily' });
    core.clock.advance(2 * HOUR_MS);

    startTicker(core, () => onTick(getNote(core, id).nextRemindAt));

    expect(onTick).toHaveBeenCalledWith(NOW + HOUR_MS + DAY_MS);
});

test('moves a repeat back when the clock is set back between ticks', async () => {
    const id = addReminder(core, { dueInMs: HOUR_MS, repeat: 'daily' });
    core.clock.setNow(NOW + 10 * DAY_MS);
    startTicker(core, onTick);

    core.clock.setNow(NOW);
    core.clock.advance(1000);
    await flushPromises();

    expect(getNote(core, id).nextRemindAt).toBe(NOW + HOUR_MS);
});
