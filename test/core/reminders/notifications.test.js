import { deleteAccount } from '../../../core/accounts/accounts';
import { deleteNote, getNote } from '../../../core/notes/notes';
import { DAY_MS, HOUR_MS } from '../../../core/reminders/durations';
import { reconcileNotifications } from '../../../core/reminders/notifications';
import { setNoteRemind } from '../../../core/reminders/reminders';
import { savePreferences } from '../../../core/settings/preferences';
import { lockVault } from '../../../core/vault/session';
import { dumpTables } from '../../support/database_inspection';
import { addNote, addReminder, editNote } from '../../support/records';
import { flushPromises, startTestVault } from '../../support/test_core';

const NOW = Date.parse('2027-01-08T09:00Z');

describe.each(['ios', 'android'])('on %s', (platform) => {
    let core;

    beforeEach(async () => {
        core = await startTestVault({ platform, now: NOW });
    });

    async function listPending() {
        await flushPromises();
        return core.scheduler.listPending();
    }

    describe('a reminder in 2 hours', () => {
        let noteId;

        beforeEach(async () => {
            noteId = addReminder(core, {
                name: '{{x}} PIN',
                content: '4821',
                dueInMs: 2 * HOUR_MS,
            });
            await flushPromises();
        });

        test('fires at its time with the note name only', () => {
            const fireAt = NOW + 2 * HOUR_MS;

            core.clock.advance(2 * HOUR_MS);

            expect(core.scheduler.delivered).toEqual([
                { id: `${noteId}@${fireAt}`, noteId, title: '{{x}} PIN', fireAt },
            ]);
        });

        test('stores the id of its notification', async () => {
            const [notification] = await listPending();

            expect(dumpTables(core).Note).toMatchObject([{ notificationId: notification.id }]);
        });

        test.each([
            [{ name: 'Card PIN' }, { title: 'Card PIN' }],
            [{ noteTime: NOW + DAY_MS }, { fireAt: NOW + DAY_MS }],
        ])('follows the edit %j made while locked', async (changes, expectedNotification) => {
            lockVault(core);

            editNote(core, noteId, changes);

            expect(await listPending()).toMatchObject([expectedNotification]);
        });

        test.each([
            ['it is dismissed', () => setNoteRemind(core, noteId, false)],
            ['its note is deleted', () => deleteNote(core, noteId)],
            [
                'its account is deleted',
                () => deleteAccount(core, getNote(core, noteId).accountIds[0]),
            ],
        ])('is cancelled when %s', async (_, removeReminder) => {
            removeReminder();

            expect(await listPending()).toEqual([]);
        });

        test('is cancelled when its note is deleted while it is being scheduled', async () => {
            const { schedule } = core.scheduler;
            jest.spyOn(core.scheduler, 'schedule').mockImplementationOnce((...args) => {
                deleteNote(core, noteId);
                return schedule(...args);
            });

            await reconcileNotifications(core);

            expect(await listPending()).toEqual([]);
        });

        test('needs no write when it is reconciled again', async () => {
            const { writeCount } = core.database;
            core.clock.advance(HOUR_MS);

            await reconcileNotifications(core);

            expect(core.database.writeCount).toBe(writeCount);
        });
    });

    describe('a daily reminder', () => {
        beforeEach(async () => {
            addNote(core, {
                noteTime: Date.parse('2027-01-08T08:00Z'),
                remind: true,
                repeat: 'daily',
            });
            await flushPromises();
        });

        test('fires 7 times in 7 days with no JavaScript running', () => {
            core.appState.setState('background');

            core.clock.advance(7 * DAY_MS);

            expect(core.scheduler.delivered).toHaveLength(7);
        });

        test('is planned further ahead when it fires in the foreground', async () => {
            core.clock.advance(DAY_MS);

            expect(await listPending()).toHaveLength(60);
        });

        test('keeps its times after the device zone changes', async () => {
            const expectedNotifications = await listPending();
            core.appState.setState('background');

            core.locale.setTimeZone('Asia/Taipei');
            core.appState.setState('active');

            expect(await listPending()).toEqual(expectedNotifications);
        });

        test('has its renewal notice translated after a language change', async () => {
            await savePreferences(core, { language: 'zh-Hant' });

            expect((await listPending()).at(-1).title).toContain('提醒');
        });
    });

    describe('100 reminders on consecutive days, saved in shuffled order', () => {
        function createExpectedPlan(firstDay) {
            const notifications = Array.from({ length: 59 }, (_, index) => ({
                title: `Day ${firstDay + index}`,
            }));
            return [...notifications, { noteId: null, fireAt: NOW + (firstDay + 59) * DAY_MS }];
        }

        beforeEach(async () => {
            for (let index = 0; index < 100; index += 1) {
                const day = 1 + ((index * 37) % 100);
                addReminder(core, { name: `Day ${day}`, dueInMs: day * DAY_MS });
                await flushPromises();
            }
        });

        test('are planned as the earliest 59 and a renewal notice', async () => {
            expect(await listPending()).toMatchObject(createExpectedPlan(1));
        });

        test('are refilled when the app opens', async () => {
            core.appState.setState('background');
            core.clock.advance(10 * DAY_MS);

            core.appState.setState('active');

            expect(await listPending()).toMatchObject(createExpectedPlan(11));
        });
    });
});
