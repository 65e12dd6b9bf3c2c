const { AndroidConfig, withPlugins, withStringsXml, XML } = require('expo/config-plugins');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const WIDGET_STRINGS = require('./widget_strings');
const withAndroidFile = require('./with_android_file');

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../assets/widget_previews');

// react-native-android-widget names a widget's resources after its lower-cased name.
const RESOURCE_NAMES = { reminder: 'reminderwidget', todoCount: 'todocountwidget' };

function listStringItems({ picker }) {
    return Object.entries(RESOURCE_NAMES).flatMap(([kind, resourceName]) => [
        { $: { name: `widget_${resourceName}_label` }, _: picker[kind].name },
        { $: { name: `widget_${resourceName}_description` }, _: picker[kind].description },
    ]);
}

function listResourceFiles([language, strings]) {
    const qualifier = `b+${language.replace('-', '+')}`;
    const previewFiles = Object.values(RESOURCE_NAMES).map((resourceName) => {
        const fileName = `${resourceName}_preview.png`;
        return {
            relativePath: `main/res/drawable-${qualifier}/${fileName}`,
            contents: readFileSync(path.join(PREVIEW_DIRECTORY, language, fileName)),
        };
    });
    const stringsFile = {
        relativePath: `main/res/values-${qualifier}/widget_strings.xml`,
        contents: XML.format({ resources: { string: listStringItems(strings) } }),
    };
    return [stringsFile, ...previewFiles];
}

/** Translates the names, descriptions and previews in Android's widget picker. */
module.exports = function withAndroidWidgetTranslations(config) {
    const { en, ...translations } = WIDGET_STRINGS;
    const configWithDefaults = withStringsXml(config, (modConfig) => {
        // Replaces the library's descriptions, which are marked as not translatable.
        AndroidConfig.Strings.setStringItem(listStringItems(en), modConfig.modResults);
        return modConfig;
    });
    const files = Object.entries(translations).flatMap(listResourceFiles);
    return withPlugins(
        configWithDefaults,
        files.map((file) => [withAndroidFile, file]),
    );
};
