import assert from 'node:assert/strict';

const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

export const LINKING_CHECKS = {
    'The local module is linked on both platforms'({ linkedPackages }) {
        assert.ok(linkedPackages.android.includes('hushbell-native'));
        assert.ok(linkedPackages.ios.includes('hushbell-native'));
    },

    'Firebase is linked only with its service files'({ linkedPackages, hasFirebase }) {
        for (const packageNames of Object.values(linkedPackages)) {
            const linked = FIREBASE_PACKAGES.filter((name) => packageNames.includes(name));
            assert.deepEqual(linked, hasFirebase ? FIREBASE_PACKAGES : []);
        }
    },

    'Firebase is configured only with its service files'({ readText, appConfig, hasFirebase }) {
        assert.equal(appConfig.extra.hasFirebase, hasFirebase);
        assert.equal(readText('android/app/build.gradle').includes('crashlytics'), hasFirebase);
        assert.equal(
            readText('ios/Hushbell/AppDelegate.swift').includes('FirebaseApp.configure'),
            hasFirebase,
        );
    },

    'Firebase pods are static frameworks from CocoaPods'({ readText, hasFirebase }) {
        const properties = JSON.parse(readText('ios/Podfile.properties.json'));
        assert.equal(properties['ios.useFrameworks'] === 'static', hasFirebase);
        assert.equal(readText('ios/Podfile').includes('$RNFirebaseDisableSPM = true'), hasFirebase);
    },

    'Crashlytics collects nothing by default'({ readText }) {
        const settings = JSON.parse(readText('firebase.json'))['react-native'];
        assert.equal(settings.app_data_collection_default_enabled, false);
        assert.equal(settings.crashlytics_auto_collection_enabled, false);
        assert.equal(settings.crashlytics_is_error_generation_on_js_crash_enabled, false);
    },
};
