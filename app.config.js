const { version } = require('./package.json');
const blockedPermissions = require('./plugins/blocked_permissions');
const { FIREBASE_FILES, hasFirebaseFiles } = require('./plugins/firebase_files');
const listWidgetPlugins = require('./plugins/widget_plugins');

const APP_ID = 'com.hushbell.app';
const PRIMARY_COLOR = '#2563EB';
const SPLASH_COLOR = '#060C2B';

const FIREBASE_PLUGINS = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

const INTER_DIRECTORY = './node_modules/@expo-google-fonts/inter';
const MONO_DIRECTORY = './node_modules/@expo-google-fonts/jetbrains-mono';
const FONT_FAMILIES = [
    {
        fontFamily: 'Inter',
        fontDefinitions: [
            { weight: 400, path: `${INTER_DIRECTORY}/400Regular/Inter_400Regular.ttf` },
            { weight: 500, path: `${INTER_DIRECTORY}/500Medium/Inter_500Medium.ttf` },
            { weight: 600, path: `${INTER_DIRECTORY}/600SemiBold/Inter_600SemiBold.ttf` },
            { weight: 700, path: `${INTER_DIRECTORY}/700Bold/Inter_700Bold.ttf` },
        ],
    },
    {
        fontFamily: 'JetBrains Mono',
        fontDefinitions: [
            { weight: 400, path: `${MONO_DIRECTORY}/400Regular/JetBrainsMono_400Regular.ttf` },
        ],
    },
];
const FONT_PATHS = FONT_FAMILIES.flatMap((family) =>
    family.fontDefinitions.map((font) => font.path),
);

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
        './plugins/with_latest_intent',
        ['./plugins/with_release_network', { isAllowed: hasFirebase }],
        ['expo-dev-client', { addGeneratedScheme: false }],
        [
            'expo-localization',
            { supportedLocales: ['en', 'zh-Hans', 'zh-Hant'], supportsRTL: false },
        ],
        ['expo-navigation-bar', { enforceContrast: false }],
        ['expo-notifications', { icon: './assets/notification_icon.png', color: PRIMARY_COLOR }],
        [
            'expo-splash-screen',
            { image: './assets/splash_icon.png', imageWidth: 112, backgroundColor: SPLASH_COLOR },
        ],
        ['expo-font', { android: { fonts: FONT_FAMILIES }, ios: { fonts: FONT_PATHS } }],
        '@react-native-vector-icons/material-design-icons',
        'react-native-quick-crypto',
        ...listWidgetPlugins(APP_ID),
        ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ],
};
