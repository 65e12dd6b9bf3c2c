import { getNote } from '../../../core/notes/notes';
import { DAY_MS, HOUR_MS } from '../../../core/reminders/durations';
import { reconcileNotifications } from '../../../core/reminders/notifications';
import { setNoteRemind } from '../../../core/reminders/reminders';
import { addReminder, editNote } from '../../support/records';
import { createTestVault, reopenCore } from '../../support/test_core';

const NOW = Date.parse('2027-01-08T09:00Z');
const DUE_AT = NOW + HOUR_MS;
const NEXT_YEAR = NOW + 365 * DAY_MS;

let core;
let noteId;

beforeEach(async () => {
    core = await createTestVault({ now: NOW });
    noteId = addReminder(core, { dueInMs: HOUR_MS, repeat: 'weekly' });
});

function reconcileAt(now) {
    core.clock.setNow(now);
    return reconcileNotifications(core);
}

describe('after the clock is set back', () => {
    test.each([
        ['advanced', () => reconcileNotifications(core)],
        ['saved', () => editNote(core, noteId, { name: 'Renamed' })],
        ['turned on', () => setNoteRemind(core, noteId, true)],
    ])('a repeat %s under the later date gets its remind time back', async (_, updateRepeat) => {
        core.clock.setNow(NEXT_YEAR);
        await updateRepeat();
        core = await reopenCore(core);

        await reconcileAt(NOW);

        expect(getNote(core, noteId)).toMatchObject({ nextRemindAt: DUE_AT, lastDueAt: null });
    });

    test('a repeat is scheduled ahead of more notes than the plan holds', async () => {
        for (let day = 1; day <= 70; day += 1) {
            addReminder(core, { dueInMs: day * DAY_MS });
        }
        await reconcileAt(NEXT_YEAR);

        await reconcileAt(NOW);

        expect(core.scheduler.listPending()[0]).toMatchObject({ noteId, fireAt: DUE_AT });
    });

    test('the plan is complete even if the remind time cannot be written', async () => {
        await reconcileAt(NEXT_YEAR);
        core.database.failWrite(1);

        await reconcileAt(NOW);

        expect(core.scheduler.listPending()).toHaveLength(60);
        expect(core.scheduler.listPending()[0].fireAt).toBe(DUE_AT);
    });

    test('an occurrence that is still past stays recently due', async () => {
        await reconcileAt(DUE_AT + 2 * HOUR_MS);

        await reconcileAt(DUE_AT + HOUR_MS);

        expect(getNote(core, noteId).lastDueAt).toBe(DUE_AT);
    });

    test('repeats are computed again only once', async () => {
        await reconcileAt(NEXT_YEAR);
        await reconcileAt(NOW);
        const { writeCount } = core.database;

        await reconcileAt(NOW + 1000);

        expect(core.database.writeCount).toBe(writeCount);
    });
});
