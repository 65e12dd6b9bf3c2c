const { version } = require('./package.json');
const blockedPermissions = require('./plugins/blocked_permissions');
const { FIREBASE_FILES, hasFirebaseFiles } = require('./plugins/firebase_files');

const APP_ID = 'com.hushbell.app';
const PRIMARY_COLOR = '#2563EB';
const SPLASH_COLOR = '#060C2B';

const FIREBASE_PLUGINS = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

const hasFirebase = hasFirebaseFiles();

module.exports = {
    name: 'Hushbell',
    slug: 'hushbell',
    version,
    scheme: 'hushbell',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: './assets/icon.png',
    extra: { hasFirebase },
    android: {
        package: APP_ID,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive_icon.png',
            monochromeImage: './assets/adaptive_icon.png',
            backgroundColor: PRIMARY_COLOR,
        },
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        blockedPermissions,
        googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    },
    ios: {
        bundleIdentifier: APP_ID,
        googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    },
    plugins: [
        // Mods run in reverse order, so the first plugin can remove what the others add.
        './plugins/with_no_push',
        './plugins/with_no_backup',
        ['./plugins/with_release_network', { isAllowed: hasFirebase }],
        ['expo-dev-client', { addGeneratedScheme: false }],
        [
            'expo-localization',
            { supportedLocales: ['en', 'zh-Hans', 'zh-Hant'], supportsRTL: false },
        ],
        ['expo-notifications', { icon: './assets/notification_icon.png', color: PRIMARY_COLOR }],
        [
            'expo-splash-screen',
            { image: './assets/splash_icon.png', imageWidth: 112, backgroundColor: SPLASH_COLOR },
        ],
        'react-native-quick-crypto',
        ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ],
};
