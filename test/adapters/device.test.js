import { createAppStateAdapter } from '../../adapters/app_state';
import { createHapticsAdapter } from '../../adapters/haptics';
import { createLocaleAdapter } from '../../adapters/locale';
import { createFakePreferences } from '../fakes/preferences';

test.each([
    ['active', 'active'],
    ['background', 'background'],
    ['unknown', 'inactive'],
    [null, 'inactive'],
])('reports the app state %s as %s', (currentState, expected) => {
    expect(createAppStateAdapter({ currentState }).getState()).toBe(expected);
});

test('reads the new time zone after travel', () => {
    const getCalendars = jest.fn().mockReturnValue([{ timeZone: 'Asia/Taipei' }]);
    const locale = createLocaleAdapter({ getCalendars });
    locale.getTimeZone();

    getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);

    expect(locale.getTimeZone()).toBe('Europe/Berlin');
});

test('ignores a haptics failure', async () => {
    const haptics = createHapticsAdapter({
        NotificationFeedbackType: { Error: 'error' },
        notificationAsync: () => Promise.reject(new Error('Vibrator is unavailable')),
    });

    await expect(haptics.signalError()).resolves.toBeUndefined();
});

test('reads null preferences on a fresh install', async () => {
    expect(await createFakePreferences().read()).toBeNull();
});

test('stores only the language and the auto-lock minutes as preferences', async () => {
    const preferences = createFakePreferences();

    await preferences.write({ language: 'zh-Hant', autoLockMin: 5, kdfIterations: 210_000 });

    expect(await preferences.read()).toEqual({ language: 'zh-Hant', autoLockMin: 5 });
});
