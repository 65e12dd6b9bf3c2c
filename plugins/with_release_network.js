const { XML } = require('expo/config-plugins');

const withAndroidFile = require('./with_android_file');

/**
 * Keeps or removes INTERNET in Android release builds. Debug builds need it for Metro. The file is
 * written in both cases, so that a prebuild over an existing project leaves no stale rule.
 */
module.exports = function withReleaseNetwork(config, { isAllowed }) {
    const manifest = {
        $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': {
            $: {
                'android:name': 'android.permission.INTERNET',
                'tools:node': isAllowed ? 'merge' : 'remove',
            },
        },
    };
    return withAndroidFile(config, {
        relativePath: 'release/AndroidManifest.xml',
        contents: XML.format({ manifest }),
    });
};
