import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';

import { NEXT_REMINDER_ID, SLOT_IDS, WIDGET_NAMES } from '../../core/widgets/widget_ids';
import { readManifest, RESOURCE_DIRECTORY } from './android';

const NAMES = Object.values(WIDGET_NAMES);
const RESOURCE_NAMES = NAMES.map((name) => name.toLowerCase());
const RESOURCE_QUALIFIERS = ['', '-b+zh+Hans', '-b+zh+Hant'];
const EXTENSION_NAME = 'ExpoWidgetsTarget';
const EXTENSION_DIRECTORY = `ios/${EXTENSION_NAME}`;

export const WIDGET_CHECKS = {
    'Each platform links only its own widget library'({ linkedPackages }) {
        const listWidgetPackages = (names) => names.filter((name) => name.includes('widget'));
        assert.deepEqual(listWidgetPackages(linkedPackages.android), [
            'react-native-android-widget',
        ]);
        assert.deepEqual(listWidgetPackages(linkedPackages.ios), ['expo-widgets']);
    },

    async 'Both Android widgets receive the broadcast of the periodic refresh'(project) {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            await readManifest(project),
        );
        for (const name of NAMES) {
            const receiver = application.receiver.find(
                ({ $ }) => $['android:name'] === `.widget.${name}`,
            );
            const actions = receiver['intent-filter'][0].action.map(({ $ }) => $['android:name']);
            assert.ok(actions.includes('android.appwidget.action.APPWIDGET_UPDATE'));
            assert.match(
                project.readText(`android/app/src/main/java/com/hushbell/app/widget/${name}.java`),
                /extends RNWidgetProvider/,
            );
        }
    },

    'Both Android widgets have a picker preview in each language'({ readText, resolvePath }) {
        for (const name of RESOURCE_NAMES) {
            const provider = readText(`${RESOURCE_DIRECTORY}/xml/widgetprovider_${name}.xml`);
            assert.match(provider, new RegExp(`previewImage="@drawable/${name}_preview"`));
            for (const qualifier of RESOURCE_QUALIFIERS) {
                const imagePath = `${RESOURCE_DIRECTORY}/drawable${qualifier}/${name}_preview.png`;
                assert.ok(existsSync(resolvePath(imagePath)), imagePath);
            }
        }
    },

    'Both Android widgets have a label and a description in each language'({ readText }) {
        for (const qualifier of RESOURCE_QUALIFIERS) {
            const fileName = qualifier ? 'widget_strings.xml' : 'strings.xml';
            const strings = readText(`${RESOURCE_DIRECTORY}/values${qualifier}/${fileName}`);
            for (const name of RESOURCE_NAMES) {
                assert.match(strings, new RegExp(`name="widget_${name}_label">[^<]`));
                assert.match(strings, new RegExp(`name="widget_${name}_description">[^<]`));
            }
        }
    },

    'The Android widgets have their fonts'({ resolvePath }) {
        assert.deepEqual(readdirSync(resolvePath('android/app/src/main/assets/fonts')).sort(), [
            'Inter_400Regular.ttf',
            'Inter_600SemiBold.ttf',
            'Inter_700Bold.ttf',
        ]);
    },

    'The iOS extension exports both widgets'({ readText }) {
        for (const name of NAMES) {
            assert.ok(readText(`${EXTENSION_DIRECTORY}/index.swift`).includes(`${name}()`), name);
        }
    },

    'The iOS Reminder widget offers the next reminder and each slot'({ readText }) {
        const source = readText(`${EXTENSION_DIRECTORY}/${WIDGET_NAMES.reminder}.swift`);
        assert.deepEqual(source.match(/(?<=^ +case )\w+/gm), [NEXT_REMINDER_ID, ...SLOT_IDS]);
        assert.match(source, /"source": entry\.configuration\.source\.rawValue/);
    },

    'The iOS app and its extension have one entitlement, their app group'({ readText }) {
        for (const target of ['Hushbell', EXTENSION_NAME]) {
            const entitlements = readText(`ios/${target}/${target}.entitlements`);
            assert.deepEqual(entitlements.match(/(?<=<(key|string)>)[^<]+/g), [
                'com.apple.security.application-groups',
                'group.com.hushbell.app',
            ]);
        }
    },

    'The iOS extension has its texts in each language'({ readText, resolvePath }) {
        const project = IOSConfig.XcodeUtils.getPbxproj(resolvePath('.'));
        const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION_NAME);
        assert.deepEqual(
            project.pbxResourcesBuildPhaseObj(targetUuid).files.map((file) => file.comment),
            Array(3).fill('Localizable.strings in Resources'),
        );
        assert.match(
            readText(`${EXTENSION_DIRECTORY}/zh-Hant.lproj/Localizable.strings`),
            /^"Next reminder" = "下一個提醒";$/m,
        );
    },
};
