import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { requireNativeModule } from 'expo';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Localization from 'expo-localization';
import * as Notifications from 'expo-notifications';
import * as ScreenCapture from 'expo-screen-capture';
import * as Sharing from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import * as SQLite from 'expo-sqlite';
import { Appearance, AppState, Linking, Platform } from 'react-native';
import * as AndroidWidget from 'react-native-android-widget';
import QuickCrypto from 'react-native-quick-crypto';

import { renderCard } from '../widgets/android/render_card';
import { createAndroidWidgetsAdapter } from './android_widgets';
import { createAppStateAdapter } from './app_state';
import { createAppearanceAdapter } from './appearance';
import { createAndroidClipboardAdapter, createIosClipboardAdapter } from './clipboard';
import { createClockAdapter } from './clock';
import { createCrashReportsAdapter, UNAVAILABLE_CRASH_REPORTS } from './crash_reports';
import { createCryptoAdapter } from './crypto';
import { createDatabaseAdapter } from './database';
import { createAndroidDatePicker, createIosDatePicker } from './date_picker';
import { createFilesAdapter } from './files';
import { createHapticsAdapter } from './haptics';
import { createIosWidgetsAdapter } from './ios_widgets';
import { createLinksAdapter } from './links';
import { createLocaleAdapter } from './locale';
import { createPreferencesAdapter } from './preferences';
import { createSchedulerAdapter } from './scheduler';
import { createScreenPrivacyAdapter } from './screen_privacy';
import { createSplashAdapter } from './splash';

function loadCrashReports() {
    if (!Constants.expoConfig.extra.hasFirebase) {
        return UNAVAILABLE_CRASH_REPORTS;
    }
    // Not a top-level import, because a build without Firebase lacks its native modules.
    const Crashlytics = require('@react-native-firebase/crashlytics');
    return createCrashReportsAdapter({ Crashlytics, ErrorUtils });
}

function loadIosWidgets(nativeModule) {
    // Not top-level imports, because Android has no SwiftUI views.
    const ExpoWidgets = require('expo-widgets');
    const { CardLayout } = require('../widgets/ios/card_layout');
    return createIosWidgetsAdapter({ ExpoWidgets, nativeModule, layout: CardLayout });
}

/** Call once per JavaScript runtime: the adapters own the connection and the global handlers. */
export function createPhoneAdapters() {
    const crashReports = loadCrashReports();
    const platform = Platform.OS;
    const isIos = platform === 'ios';
    const nativeModule = requireNativeModule('HushbellNative');
    const appState = createAppStateAdapter(AppState);
    const clock = createClockAdapter(nativeModule);

    return {
        database: createDatabaseAdapter({ SQLite, FileSystem, nativeModule, clock, platform }),
        preferences: createPreferencesAdapter(AsyncStorage),
        crypto: createCryptoAdapter(QuickCrypto),
        scheduler: createSchedulerAdapter({ Notifications, Linking, nativeModule, platform }),
        links: createLinksAdapter({ Linking, Notifications }),
        clipboard: isIos
            ? createIosClipboardAdapter(nativeModule)
            : createAndroidClipboardAdapter({ Clipboard, nativeModule, appState, clock }),
        files: createFilesAdapter({ FileSystem, Sharing, DocumentPicker, platform }),
        widgets: isIos
            ? loadIosWidgets(nativeModule)
            : createAndroidWidgetsAdapter({ AndroidWidget, nativeModule, renderCard }),
        crashReports,
        clock,
        locale: createLocaleAdapter(Localization),
        appState,
        appearance: createAppearanceAdapter(Appearance),
        haptics: createHapticsAdapter(Haptics),
        screenPrivacy: createScreenPrivacyAdapter({ ScreenCapture, platform }),
        splash: createSplashAdapter(SplashScreen),
        DatePicker: isIos
            ? createIosDatePicker(DateTimePicker)
            : createAndroidDatePicker(DateTimePickerAndroid),
        isDatePickerInline: isIos,
    };
}
