import assert from 'node:assert/strict';

const APP_DIRECTORY = 'ios/Hushbell';

export function readInfoPlistArray(project, key) {
    const infoPlist = project.readText(`${APP_DIRECTORY}/Info.plist`);
    const [array] = infoPlist.match(new RegExp(`<key>${key}</key>.*?</array>`, 's'));
    return array.match(/(?<=<string>)[^<]+/g);
}

export const IOS_CHECKS = {
    'iOS has the app name and identifier'(project) {
        assert.match(
            project.readText(`${APP_DIRECTORY}/Info.plist`),
            /CFBundleDisplayName<\/key>\s*<string>Hushbell</,
        );
        assert.match(
            project.readText('ios/Hushbell.xcodeproj/project.pbxproj'),
            /PRODUCT_BUNDLE_IDENTIFIER = "?com\.hushbell\.app"?;/,
        );
    },

    'iOS opens hushbell:// links'(project) {
        assert.ok(readInfoPlistArray(project, 'CFBundleURLSchemes').includes('hushbell'));
    },

    'iOS is portrait only'(project) {
        assert.deepEqual(readInfoPlistArray(project, 'UISupportedInterfaceOrientations'), [
            'UIInterfaceOrientationPortrait',
            'UIInterfaceOrientationPortraitUpsideDown',
        ]);
    },

    'iOS has the app and splash icons'(project) {
        for (const imageSet of ['AppIcon.appiconset', 'SplashScreenLogo.imageset']) {
            const catalogPath = `${APP_DIRECTORY}/Images.xcassets/${imageSet}/Contents.json`;
            assert.match(project.readText(catalogPath), /"filename": ".+\.png"/);
        }
    },

    'iOS lists the three languages'(project) {
        const languages = readInfoPlistArray(project, 'CFBundleLocalizations');
        assert.deepEqual(languages, ['en', 'zh-Hans', 'zh-Hant']);
    },

    'iOS has no push entitlement'(project) {
        const entitlements = project.readText(`${APP_DIRECTORY}/Hushbell.entitlements`);
        assert.doesNotMatch(entitlements, /aps-environment/);
    },

    // A build phase of expo-dev-launcher deletes this key from release builds.
    'iOS asks only for the local network access of the development client'(project) {
        const usageKeys = project
            .readText(`${APP_DIRECTORY}/Info.plist`)
            .match(/\w+UsageDescription/g);
        assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
    },

    'iOS does not share the Documents directory, which holds the database'(project) {
        assert.doesNotMatch(
            project.readText(`${APP_DIRECTORY}/Info.plist`),
            /UIFileSharingEnabled/,
        );
    },
};
