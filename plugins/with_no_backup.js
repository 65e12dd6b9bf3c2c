const { AndroidConfig, withAndroidManifest, XML } = require('expo/config-plugins');

const withAndroidFile = require('./with_android_file');

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Since Android 12, `allowBackup: false` alone still allows device-to-device transfer. */
module.exports = function withNoBackup(config) {
    const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
    const configWithRules = withAndroidFile(config, {
        relativePath: 'main/res/xml/data_extraction_rules.xml',
        contents: XML.format({
            'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules },
        }),
    });
    return withAndroidManifest(configWithRules, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
        return modConfig;
    });
};
