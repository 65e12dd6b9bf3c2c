import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';

const { getMainActivityOrThrow, getMainApplicationMetaDataValue, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;

export const RESOURCE_DIRECTORY = 'android/app/src/main/res';

export function readManifest(project, sourceSet = 'main') {
    return XML.parseXMLAsync(project.readText(`android/app/src/${sourceSet}/AndroidManifest.xml`));
}

function listPermissions({ manifest }, { isRemoved }) {
    return manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();
}

export const ANDROID_CHECKS = {
    'Android has the app name and identifier'(project) {
        const strings = project.readText(`${RESOURCE_DIRECTORY}/values/strings.xml`);
        assert.match(strings, /name="app_name">Hushbell</);
        assert.match(
            project.readText('android/app/build.gradle'),
            /applicationId 'com\.hushbell\.app'/,
        );
    },

    async 'Android opens hushbell:// links'(project) {
        const manifest = await readManifest(project);
        assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), ['hushbell']);
    },

    'Android keeps a link that arrives while the process restarts'(project) {
        const activity = project.readText(
            'android/app/src/main/java/com/hushbell/app/MainActivity.kt',
        );
        assert.match(activity, /fun onNewIntent\(.+\) {\s+setIntent\(intent\)/);
    },

    async 'Android is portrait only'(project) {
        const activity = getMainActivityOrThrow(await readManifest(project));
        assert.equal(activity.$['android:screenOrientation'], 'portrait');
    },

    'Android has the adaptive, monochrome, splash and notification icons'(project) {
        const launcher = project.readText(
            `${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`,
        );
        assert.match(launcher, /<foreground .*<monochrome /s);
        assert.match(
            project.readText(`${RESOURCE_DIRECTORY}/values/styles.xml`),
            /@drawable\/splashscreen_logo/,
        );
        assert.match(
            project.readText('android/app/src/main/AndroidManifest.xml'),
            /notifications\.default_notification_icon" android:resource="@drawable\/notification_icon"/,
        );
    },

    'Android lists the three languages'(project) {
        const locales = project.readText(`${RESOURCE_DIRECTORY}/xml/locales_config.xml`);
        assert.deepEqual(locales.match(/(?<=android:name=")[^"]+/g), ['en', 'zh-Hans', 'zh-Hant']);
    },

    async 'Android declares only the permissions in use'(project) {
        assert.deepEqual(listPermissions(await readManifest(project), { isRemoved: false }), [
            'INTERNET',
            'SCHEDULE_EXACT_ALARM',
            'VIBRATE',
        ]);
    },

    async 'Android removes the storage, media, overlay and push permissions'(project) {
        const removed = listPermissions(await readManifest(project), { isRemoved: true });
        const expected = [
            'READ_EXTERNAL_STORAGE',
            'READ_MEDIA_IMAGES',
            'SYSTEM_ALERT_WINDOW',
            'WRITE_EXTERNAL_STORAGE',
            'com.google.android.c2dm.permission.RECEIVE',
        ];
        assert.deepEqual(
            removed.filter((name) => expected.includes(name)),
            expected,
        );
    },

    async 'An Android release has INTERNET only with Firebase'(project) {
        const removed = listPermissions(await readManifest(project, 'release'), {
            isRemoved: true,
        });
        assert.deepEqual(removed, project.hasFirebase ? [] : ['INTERNET']);
    },

    async 'Android neither backs up nor transfers the database'(project) {
        const application = getMainApplicationOrThrow(await readManifest(project));
        assert.equal(application.$['android:allowBackup'], 'false');
        assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
        const rules = project.readText(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);
        assert.match(
            rules,
            /<cloud-backup>.*<exclude domain="file" path="\."\/>.*<\/cloud-backup>/s,
        );
        assert.match(rules, /<device-transfer>.*<exclude domain="file" path="\."\/>/s);
    },

    async 'Android starts neither FCM registration nor Firebase data collection'(project) {
        const manifest = await readManifest(project);
        for (const flag of ['messaging_auto_init_enabled', 'data_collection_default_enabled']) {
            assert.equal(getMainApplicationMetaDataValue(manifest, `firebase_${flag}`), 'false');
        }
    },
};
