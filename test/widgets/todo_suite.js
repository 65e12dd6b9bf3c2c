import { readBackupFile } from '../../core/backup/backup_file';
import { createBackup } from '../../core/backup/create_backup';
import { restoreBackup } from '../../core/backup/restore_backup';
import { savePreferences } from '../../core/settings/preferences';
import { startCore } from '../../core/start_core';
import { countOpenTodos, deleteTodo, setTodoDone } from '../../core/todos/todos';
import { eraseVault } from '../../core/vault/erase';
import { MASTER_PASSWORD } from '../../dev/test_logins';
import { flushPromises } from '../support/test_core';
import { addTodos, startWithTodoWidget } from './widget_vault';

/** What the Todo counter does on both platforms. */
export function defineTodoWidgetTests(createHomeScreen) {
    const startWithTodos = (todoCount) => startWithTodoWidget(createHomeScreen, todoCount);

    test.each([
        [0, ['All done', 'No open todos']],
        [1, ['1', 'open todo']],
        [3, ['3', 'open todos']],
    ])('shows %i open todos and links to Todo', async (todoCount, texts) => {
        const { homeScreen, widget } = await startWithTodos(todoCount);
        expect(await homeScreen.readWidget(widget)).toMatchObject({
            texts,
            link: 'hushbell://todos',
        });
    });

    test('shows 2 after one of 3 todos is completed', async () => {
        const { homeScreen, core, widget, todoIds } = await startWithTodos(3);
        setTodoDone(core, todoIds[0], true);
        expect((await homeScreen.readWidget(widget)).texts).toEqual(['2', 'open todos']);
    });

    test('shows 2, then the 5 todos of a restored backup, with no periodic refresh', async () => {
        const { homeScreen, core, widget, todoIds } = await startWithTodos(5);
        const backup = await readBackupFile(core, (await createBackup(core)).file);
        todoIds.slice(3).forEach((id) => deleteTodo(core, id));
        setTodoDone(core, todoIds[0], true);
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('2');

        await restoreBackup(core, { backup, password: MASTER_PASSWORD });
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('5');
    });

    test('asks for setup after all data is erased', async () => {
        const { homeScreen, core, widget } = await startWithTodos(3);
        eraseVault(core);
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('Set up Hushbell');
    });

    test.each([
        ['zh-Hans', '项待办未完成'],
        ['zh-Hant', '項待辦未完成'],
    ])('switches to %s', async (language, caption) => {
        const { homeScreen, core, widget } = await startWithTodos(1);
        await savePreferences(core, { language });
        expect((await homeScreen.readWidget(widget)).texts).toEqual(['1', caption]);
    });

    test.each([
        ['dark', '#17191F'],
        ['light', '#FFFFFF'],
    ])('follows the system’s %s mode', async (colorScheme, expectedColor) => {
        const { homeScreen, widget } = await startWithTodos(1);
        expect((await homeScreen.readWidget(widget, colorScheme)).backgroundColor).toBe(
            expectedColor,
        );
    });

    test('saves a todo while widget updates fail', async () => {
        const { homeScreen, core } = await startWithTodos(1);
        homeScreen.system.isFailing = true;
        addTodos(core, 1);
        await flushPromises();
        expect(countOpenTodos(core)).toBe(2);
    });

    test('repeats a failed update when the app state changes', async () => {
        const { homeScreen, core, widget } = await startWithTodos(1);
        homeScreen.system.isFailing = true;
        addTodos(core, 1);
        await flushPromises();
        homeScreen.system.isFailing = false;
        core.appState.setState('active');
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('2');
    });

    test('reports a failed update at start-up, and still starts', async () => {
        const { adapters, system } = await createHomeScreen();
        const recordError = jest.spyOn(adapters.crashReports, 'recordError');
        system.isFailing = true;
        await startCore(adapters);
        await flushPromises();
        expect(recordError).toHaveBeenCalledTimes(1);
    });
}
