import { createFakeAppState } from './app_state';
import { createFakeClipboard } from './clipboard';
import { createFakeClock } from './clock';
import { createFakeCrashReports } from './crash_reports';
import { createFakeCrypto } from './crypto';
import { createFakeDatabase } from './database';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeLinks } from './links';
import { createFakeLocale } from './locale';
import { createFakeNotifications } from './notifications';
import { createFakePreferences } from './preferences';
import { createFakeScheduler } from './scheduler';
import { createFakeWidgets } from './widgets';

/**
 * Every adapter, each with its test controls. Nothing here imports React Native or Jest, so a
 * screen test passes `FakeDatePicker` in as `DatePicker`.
 */
export async function createFakeAdapters({
    now = Date.parse('2027-01-08T09:41:00Z'),
    timeZone = 'UTC',
    languageTags = ['en-US'],
    platform = 'ios',
    permission = 'granted',
    databaseBytes,
    DatePicker = null,
} = {}) {
    const appState = createFakeAppState();
    const clock = createFakeClock(now);
    const Notifications = createFakeNotifications({ platform, permission, appState, clock });

    return {
        database: await createFakeDatabase(databaseBytes),
        preferences: createFakePreferences(),
        crypto: createFakeCrypto(),
        scheduler: createFakeScheduler({ Notifications, platform }),
        links: createFakeLinks(Notifications),
        clipboard: createFakeClipboard({ platform, appState, clock }),
        files: createFakeFiles(platform),
        widgets: createFakeWidgets({ platform, clock }),
        crashReports: createFakeCrashReports(),
        clock,
        locale: createFakeLocale({ languageTags, timeZone }),
        appState,
        appearance: { setAppearance() {} },
        haptics: createFakeHaptics(),
        screenPrivacy: { async enable() {} },
        splash: { hide() {} },
        DatePicker,
        isDatePickerInline: platform === 'ios',
    };
}
