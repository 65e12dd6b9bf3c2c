import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../core/reminders/durations';
import { addReminder } from '../support/records';
import { renderApp, restartApp } from '../support/render_app';
import { openTab, pressButton, pressByRole, suspendAndResume } from '../support/user_actions';

async function chooseSetting(setting, choice) {
    await openTab('Settings');
    await pressButton(setting);
    await pressByRole('radio', choice);
}

describe('language', () => {
    test('switches at once on an English device', async () => {
        await renderApp({ languageTags: ['en-US'] });
        await chooseSetting(/^Language/, '繁體中文');
        expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
    });

    test('applies to dates and countdown units', async () => {
        await renderApp({ seed: (core) => addReminder(core, { dueInMs: 3 * DAY_MS }) });
        await chooseSetting(/^Language/, '繁體中文');
        await openTab('提醒');
        expect(screen.getByRole('button', { name: /下一個提醒/ })).toHaveTextContent(
            /3天 0小時 0分.*1月11日 上午9:41/,
        );
    });

    test('is kept after a restart', async () => {
        const core = await renderApp();
        await chooseSetting(/^Language/, '简体中文');
        await restartApp(core);
        expect(screen.getByRole('heading', { name: '账户' })).toBeOnTheScreen();
    });

    test('follows the device from zh-TW to zh-CN', async () => {
        const core = await renderApp({ languageTags: ['zh-TW'] });
        await openTab('設定');
        core.locale.setLanguageTags(['zh-CN']);
        await suspendAndResume(core, 1000);
        expect(screen.getByRole('heading', { name: '设置' })).toBeOnTheScreen();
    });
});

test('keeps the light appearance after a restart', async () => {
    const core = await renderApp();
    await chooseSetting(/^Appearance/, 'Light');
    await restartApp(core);
    expect(screen.getByRole('heading', { name: 'Accounts' })).toHaveStyle({ color: '#12141A' });
});

test('applies the appearance to system dialogs', async () => {
    const core = await renderApp();
    jest.spyOn(core.appearance, 'setAppearance');
    await chooseSetting(/^Appearance/, 'Light');
    expect(core.appearance.setAppearance).toHaveBeenCalledWith('light');
});

describe('crash reports', () => {
    test('are off by default', async () => {
        const core = await renderApp();
        expect(core.crashReports.isEnabled).toBe(false);
    });

    test('start at the launch after opting in', async () => {
        const core = await renderApp();
        await openTab('Settings');
        await pressByRole('switch', 'Send crash reports');
        expect((await restartApp(core)).crashReports.isEnabled).toBe(true);
    });

    test('have no switch in a build without Firebase', async () => {
        const core = await renderApp();
        core.crashReports.isAvailable = false;
        await openTab('Settings');
        expect(screen.queryByRole('switch', { name: 'Send crash reports' })).toBeNull();
    });
});
