import { deleteNote, getNote } from '../../../core/notes/notes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/reminders/durations';
import {
    reconcileNotifications,
    requestNotificationPermission,
} from '../../../core/reminders/notifications';
import { setNoteRemind } from '../../../core/reminders/reminders';
import { startServices } from '../../../core/start_core';
import { addReminder, editNote } from '../../support/records';
import { createTestVault, flushPromises, reopenCore } from '../../support/test_core';

const NOW = Date.parse('2027-01-08T09:00Z');
const DUE_AT = NOW + HOUR_MS;

let core;
let noteId;

beforeEach(async () => {
    core = await createTestVault({ platform: 'android', now: NOW });
    noteId = addReminder(core, { dueInMs: HOUR_MS, repeat: 'daily' });
    await reconcileNotifications(core);
});

async function reconcileAndListTimes() {
    await reconcileNotifications(core);
    return core.scheduler.listPending().map((notification) => notification.fireAt);
}

async function reconcileAndGetState() {
    await reconcileNotifications(core);
    return core.notificationStore.getState();
}

describe('permission', () => {
    test('is reported when denied', async () => {
        core.scheduler.setPermission('denied');

        expect(await reconcileAndGetState()).toMatchObject({
            permission: 'denied',
            hasFailed: false,
        });
    });

    test.each(['granted', 'denied'])('is %s after that answer to the prompt', async (answer) => {
        core.scheduler.setPermission('undetermined');
        core.scheduler.setPromptAnswer(answer);

        await requestNotificationPermission(core);

        expect(core.notificationStore.getState().permission).toBe(answer);
    });
});

describe('without exact alarms', () => {
    beforeEach(() => core.scheduler.setExactAlarmsAllowed(false));

    test('reminders are scheduled and the limit is reported', async () => {
        addReminder(core, { dueInMs: MINUTE_MS });

        expect(await reconcileAndListTimes()).toContain(NOW + MINUTE_MS);
        expect(core.notificationStore.getState().canScheduleExactAlarms).toBe(false);
    });

    test('the whole plan is scheduled again once they are granted', async () => {
        await reconcileNotifications(core);
        const schedule = jest.spyOn(core.scheduler, 'schedule');

        core.scheduler.setExactAlarmsAllowed(true);

        expect(await reconcileAndGetState()).toMatchObject({ canScheduleExactAlarms: true });
        expect(schedule).toHaveBeenCalledTimes(60);
    });
});

describe('an occurrence that is due but not delivered yet', () => {
    test('is kept for 59 minutes', async () => {
        core.clock.setNow(DUE_AT + 59 * MINUTE_MS);

        expect(await reconcileAndListTimes()).toContain(DUE_AT);
    });

    test('is cancelled after an hour', async () => {
        core.clock.setNow(DUE_AT + HOUR_MS);

        expect(await reconcileAndListTimes()).not.toContain(DUE_AT);
    });

    test.each([
        ['deleted', () => deleteNote(core, noteId)],
        ['dismissed', () => setNoteRemind(core, noteId, false)],
        ['moved', () => editNote(core, noteId, { noteTime: DUE_AT + HOUR_MS })],
    ])('is cancelled when its note is %s', async (_, changeNote) => {
        core.clock.setNow(DUE_AT + MINUTE_MS);

        changeNote();

        expect(await reconcileAndListTimes()).not.toContain(DUE_AT);
    });

    test('is kept when it comes due between planning and scheduling', async () => {
        core.clock.setNow(DUE_AT - 100);
        const { schedule } = core.scheduler;
        jest.spyOn(core.scheduler, 'schedule').mockImplementation((...args) => {
            core.clock.setNow(DUE_AT + 100);
            return schedule(...args);
        });

        expect(await reconcileAndListTimes()).toContain(DUE_AT);
    });
});

test('a start after a force stop restores the alarms that are still listed', async () => {
    core.scheduler.forceStop();

    startServices(await reopenCore(core));
    await flushPromises();
    core.clock.advance(HOUR_MS);

    expect(core.scheduler.delivered).toMatchObject([{ noteId, fireAt: DUE_AT }]);
});

describe('a scheduler failure', () => {
    test('is reported in the store', async () => {
        core.scheduler.failScheduling(true);

        expect(await reconcileAndGetState()).toMatchObject({ hasFailed: true });
    });

    test('is cleared by the next success', async () => {
        core.scheduler.failScheduling(true);
        await reconcileNotifications(core);

        core.scheduler.failScheduling(false);

        expect(await reconcileAndGetState()).toMatchObject({ hasFailed: false });
    });

    test('in cancel does not prevent scheduling', async () => {
        jest.spyOn(core.scheduler, 'cancel').mockRejectedValue(new Error('Failed to cancel'));

        editNote(core, noteId, { noteTime: DUE_AT + HOUR_MS });

        expect(await reconcileAndListTimes()).toContain(DUE_AT + HOUR_MS);
        expect(core.notificationStore.getState().hasFailed).toBe(true);
    });

    test.each(['setChannelName', 'permission', 'listScheduledIds'])(
        'in %s does not prevent a repeat from advancing',
        async (method) => {
            jest.spyOn(core.scheduler, method).mockRejectedValue(new Error('Unavailable'));
            core.clock.setNow(DUE_AT);

            await reconcileNotifications(core);

            expect(getNote(core, noteId).nextRemindAt).toBe(DUE_AT + DAY_MS);
        },
    );
});

test('a repeat that cannot be advanced on a full disk is still scheduled', async () => {
    core.clock.advance(100 * DAY_MS);
    core.database.failWrite(1);

    const times = await reconcileAndListTimes();

    expect(times).toHaveLength(60);
    expect(times[0]).toBe(DUE_AT + 100 * DAY_MS);
});
