const WIDGET_STRINGS = require('./widget_strings');

const { picker, sources } = WIDGET_STRINGS.en;

// The system's shortest period. It restarts the 15-minute work if that was lost.
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;
const ANDROID_FONT_STYLES = ['400Regular', '600SemiBold', '700Bold'];

function defineAndroidWidget({ name, kind, targetCellWidth }) {
    const resourceName = name.toLowerCase();
    return {
        name,
        label: `@string/widget_${resourceName}_label`,
        description: picker[kind].description,
        previewImage: `./assets/widget_previews/en/${resourceName}_preview.png`,
        minWidth: '110dp',
        minHeight: '110dp',
        targetCellWidth,
        targetCellHeight: 2,
        resizeMode: 'horizontal|vertical',
        updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
    };
}

const ANDROID_OPTIONS = {
    fonts: ANDROID_FONT_STYLES.map(
        (style) => `./node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
    ),
    widgets: [
        defineAndroidWidget({ name: 'ReminderWidget', kind: 'reminder', targetCellWidth: 4 }),
        defineAndroidWidget({ name: 'TodoCountWidget', kind: 'todoCount', targetCellWidth: 2 }),
    ],
};

const SOURCE_PARAMETER = {
    title: picker.source,
    type: 'enum',
    default: 'next',
    values: Object.entries(sources).map(([value, name]) => ({ name, value })),
};

const IOS_WIDGETS = [
    {
        name: 'ReminderWidget',
        displayName: picker.reminder.name,
        description: picker.reminder.description,
        ios: {
            supportedFamilies: ['systemSmall', 'systemMedium'],
            contentMarginsDisabled: true,
            configuration: {
                title: picker.reminder.name,
                parameters: { source: SOURCE_PARAMETER },
            },
        },
    },
    {
        name: 'TodoCountWidget',
        displayName: picker.todoCount.name,
        description: picker.todoCount.description,
        ios: { supportedFamilies: ['systemSmall'], contentMarginsDisabled: true },
    },
];

/** Mods run in reverse order, so each translation plugin precedes the one whose output it edits. */
module.exports = function listWidgetPlugins(appId) {
    return [
        './plugins/with_android_widget_translations',
        ['react-native-android-widget', ANDROID_OPTIONS],
        './plugins/with_ios_widget_translations',
        [
            'expo-widgets',
            {
                bundleIdentifier: `${appId}.widgets`,
                groupIdentifier: `group.${appId}`,
                widgets: IOS_WIDGETS,
            },
        ],
    ];
};
