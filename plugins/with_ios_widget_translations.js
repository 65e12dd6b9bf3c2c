const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const WIDGET_STRINGS = require('./widget_strings');

const { addResourceFileToGroup, ensureGroupRecursively } = IOSConfig.XcodeUtils;

const TARGET_NAME = 'ExpoWidgetsTarget';

function listPickerTexts({ picker, sources }) {
    return [
        ...Object.values(picker.reminder),
        ...Object.values(picker.todoCount),
        picker.source,
        ...Object.values(sources),
    ];
}

// expo-widgets writes the English texts as Swift literals, which iOS uses as translation keys.
function writeStringsFile(filePath, strings) {
    const keys = listPickerTexts(WIDGET_STRINGS.en);
    const lines = listPickerTexts(strings).map(
        (text, index) => `${JSON.stringify(keys[index])} = ${JSON.stringify(text)};\n`,
    );
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, lines.join(''));
}

/** Translates the iOS widget gallery and the options of the Reminder widget. */
module.exports = function withIosWidgetTranslations(config) {
    return withXcodeProject(config, (modConfig) => {
        const project = modConfig.modResults;
        const targetDirectory = path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME);
        const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
        if (!target.buildPhases.some(({ comment }) => comment === 'Resources')) {
            project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
        }
        for (const [language, strings] of Object.entries(WIDGET_STRINGS)) {
            const filepath = `${language}.lproj/Localizable.strings`;
            const groupName = `${TARGET_NAME}/${language}.lproj`;
            writeStringsFile(path.join(targetDirectory, filepath), strings);
            ensureGroupRecursively(project, groupName);
            addResourceFileToGroup({ project, targetUuid, groupName, filepath, isBuildFile: true });
        }
        return modConfig;
    });
};
