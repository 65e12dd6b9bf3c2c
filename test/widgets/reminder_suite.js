import { deleteNote, getNote, saveNote } from '../../core/notes/notes';
import { DAY_MS, HOUR_MS } from '../../core/reminders/durations';
import { setNoteRemind } from '../../core/reminders/reminders';
import { savePreferences } from '../../core/settings/preferences';
import { startCore } from '../../core/start_core';
import { eraseVault } from '../../core/vault/erase';
import { lockVault } from '../../core/vault/session';
import { addAccount } from '../support/records';
import { flushPromises } from '../support/test_core';
import { addBoundWidget, addTodos, startWidgetVault, startWithBoundWidget } from './widget_vault';

/** What the Reminder widget does on both platforms. The clock starts at Fri, Jan 8, 9:41 AM. */
export function defineReminderWidgetTests(createHomeScreen) {
    const startWithRent = (fields) =>
        startWithBoundWidget(createHomeScreen, { dueInMs: 2 * HOUR_MS, ...fields });

    test('links to its note', async () => {
        const { homeScreen, widget, noteId } = await startWithRent();
        expect((await homeScreen.readWidget(widget)).link).toBe(`hushbell://notes/${noteId}`);
    });

    test('names the year of a distant due time', async () => {
        const { homeScreen, widget } = await startWithRent({ dueInMs: 365 * DAY_MS });
        expect((await homeScreen.readWidget(widget)).texts).toContain(
            'Sat, Jan 8, 2028 at 9:41 AM',
        );
    });

    test('moves a repeat to its next occurrence with the app closed', async () => {
        const { homeScreen, widget } = await startWithRent({ repeat: 'daily' });
        await homeScreen.advanceClock(widget, 7 * DAY_MS);
        expect((await homeScreen.readWidget(widget)).texts).toContain('Fri, Jan 15 at 11:41 AM');
    });

    test('is no longer overdue after the clock is set back', async () => {
        const { homeScreen, core, widget } = await startWithRent({ dueInMs: -HOUR_MS });
        await flushPromises();
        core.clock.setNow(core.clock.getNow() - DAY_MS);
        core.appState.setState('active');
        expect((await homeScreen.readWidget(widget)).texts.join()).not.toContain('Overdue');
    });

    test('shows a different note in each widget', async () => {
        const { homeScreen, core, widget } = await startWithRent();
        const second = await addBoundWidget(
            { homeScreen, core },
            { name: 'Visa', dueInMs: DAY_MS },
        );
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('Rent');
        expect((await homeScreen.readWidget(second.widget)).texts[0]).toBe('Visa');
    });

    test('shows a name that was changed while locked', async () => {
        const { homeScreen, core, widget, noteId } = await startWithRent();
        lockVault(core);
        saveNote(core, { ...getNote(core, noteId), name: 'Mortgage' });
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('Mortgage');
    });

    test.each([
        ['its note is deleted', deleteNote],
        ['Remind is turned off', (core, noteId) => setNoteRemind(core, noteId, false)],
    ])('shows "Reminder removed" and links to the chooser when %s', async (_, removeReminder) => {
        const { homeScreen, core, widget, noteId } = await startWithRent();
        removeReminder(core, noteId);
        expect(await homeScreen.readWidget(widget)).toMatchObject({
            texts: ['Reminder removed', 'Tap to pick another'],
            link: `hushbell://widgets/${widget.widgetId}`,
        });
    });

    test('shows its note again when a dismissal is undone', async () => {
        const { homeScreen, core, widget, noteId } = await startWithRent();
        setNoteRemind(core, noteId, false);
        await flushPromises();
        setNoteRemind(core, noteId, true);
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('Rent');
    });

    test('links to the chooser while unbound', async () => {
        const { homeScreen } = await startWidgetVault(createHomeScreen);
        const widget = await homeScreen.addReminderWidget();
        expect(await homeScreen.readWidget(widget)).toMatchObject({
            texts: ['Choose a reminder', 'Tap to pick one'],
            link: `hushbell://widgets/${widget.widgetId}`,
        });
    });

    test('asks for setup before the first run', async () => {
        const homeScreen = await createHomeScreen();
        await startCore(homeScreen.adapters);
        const widget = await homeScreen.addReminderWidget();
        expect(await homeScreen.readWidget(widget)).toMatchObject({
            texts: ['Set up Hushbell', 'Tap to get started'],
            link: 'hushbell://',
        });
    });

    test('formats the due time in the chosen language', async () => {
        const { homeScreen, core, widget } = await startWithRent({ dueInMs: 5 * HOUR_MS });
        await savePreferences(core, { language: 'zh-Hant' });
        expect((await homeScreen.readWidget(widget)).texts).toContain('1月8日 週五 下午2:41');
    });

    test('keeps no note name after all data is erased', async () => {
        const { homeScreen, core } = await startWithRent();
        eraseVault(core);
        await flushPromises();
        expect(homeScreen.serializeOutput()).not.toContain('Rent');
    });

    test('passes no secret, account name or todo text to the system while unlocked', async () => {
        const vault = await startWidgetVault(createHomeScreen);
        const accountIds = [addAccount(vault.core, { name: 'Harbor', password: 'p@ss-9137' })];
        addTodos(vault.core, 1);
        await vault.homeScreen.addTodoWidget();
        await addBoundWidget(vault, { content: 'Door code', accountIds, dueInMs: HOUR_MS });

        const output = vault.homeScreen.serializeOutput();
        expect(output).toContain('Rent');
        expect(output).not.toMatch(/p@ss-9137|Door code|Harbor|dentist|Cipher|Nonce/);
    });
}
