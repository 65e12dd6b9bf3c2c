import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import { RESOURCE_DIRECTORY } from './android';
import { readInfoPlistArray } from './ios';

const ANDROID_FAMILIES = [
    { family: 'Inter', resourceName: 'xml_inter', weights: ['400', '500', '600', '700'] },
    { family: 'JetBrains Mono', resourceName: 'xml_jet_brains_mono', weights: ['400'] },
];
const TEXT_FONT_FILES = [
    'Inter_400Regular.ttf',
    'Inter_500Medium.ttf',
    'Inter_600SemiBold.ttf',
    'Inter_700Bold.ttf',
    'JetBrainsMono_400Regular.ttf',
];

export const FONT_CHECKS = {
    'Android embeds and registers each weight of the text fonts'({ readText, resolvePath }) {
        const application = readText(
            'android/app/src/main/java/com/hushbell/app/MainApplication.kt',
        );
        for (const { family, resourceName, weights } of ANDROID_FAMILIES) {
            assert.match(application, new RegExp(`"${family}", R.font.${resourceName}`));
            const definition = readText(`${RESOURCE_DIRECTORY}/font/${resourceName}.xml`);
            assert.deepEqual(definition.match(/(?<=app:fontWeight=")\d+/g), weights);
            for (const fontName of definition.match(/(?<=@font\/)\w+/g)) {
                assert.ok(existsSync(resolvePath(`${RESOURCE_DIRECTORY}/font/${fontName}.ttf`)));
            }
        }
    },

    'iOS embeds the text fonts, and registers them with the icon font'(project) {
        assert.deepEqual(readInfoPlistArray(project, 'UIAppFonts').sort(), [
            ...TEXT_FONT_FILES,
            'MaterialDesignIcons.ttf',
        ]);
        const xcodeProject = project.readText('ios/Hushbell.xcodeproj/project.pbxproj');
        for (const fileName of TEXT_FONT_FILES) {
            assert.ok(xcodeProject.includes(`${fileName} in Resources`), fileName);
        }
    },

    'The icon package, whose build copies its font, is linked on both platforms'(project) {
        for (const packageNames of Object.values(project.linkedPackages)) {
            assert.ok(packageNames.includes('@react-native-vector-icons/material-design-icons'));
        }
    },
};
