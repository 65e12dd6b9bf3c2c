import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import * as Localization from 'expo-localization';
import { AppState } from 'react-native';

import { createAppStateAdapter } from '../../adapters/app_state';
import { createAndroidClipboardAdapter } from '../../adapters/clipboard';
import { createClockAdapter } from '../../adapters/clock';
import { createLocaleAdapter } from '../../adapters/locale';
import { createPreferencesAdapter } from '../../adapters/preferences';
import { createBrowserCrypto } from './crypto';
import { BrowserDatePicker } from './date_picker';
import { createBrowserFiles } from './files';
import { createBrowserScheduler } from './scheduler';
import { createBrowserWidgets } from './widgets';

const nativeModule = {
    copySensitiveText: (text) => Clipboard.setStringAsync(text),
    getElapsedRealtimeMs: () => performance.timeOrigin + performance.now(),
};

export function createBrowserAdapters({ database }) {
    const query = new URLSearchParams(location.search);
    const permission = query.get('notifications') === 'denied' ? 'denied' : 'granted';
    const appState = createAppStateAdapter(AppState);
    const clock = createClockAdapter(nativeModule);

    return {
        database,
        preferences: createPreferencesAdapter(AsyncStorage),
        crypto: createBrowserCrypto(),
        scheduler: createBrowserScheduler(permission),
        links: { getInitialUrl: async () => query.get('link'), subscribe: () => () => {} },
        clipboard: createAndroidClipboardAdapter({ Clipboard, nativeModule, appState, clock }),
        files: createBrowserFiles(),
        widgets: createBrowserWidgets(query.get('widgets') === 'android' ? 'android' : 'ios'),
        crashReports: { isAvailable: true, start() {}, async setEnabled() {}, recordError() {} },
        clock,
        locale: createLocaleAdapter(Localization),
        appState,
        appearance: { setAppearance() {} },
        haptics: { signalError() {}, signalSelection() {} },
        screenPrivacy: { async enable() {} },
        splash: { hide() {} },
        DatePicker: BrowserDatePicker,
        isDatePickerInline: true,
    };
}
