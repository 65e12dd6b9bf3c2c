const {
    AndroidConfig,
    withAndroidManifest,
    withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const FIREBASE_FLAGS = [
    'firebase_messaging_auto_init_enabled',
    'firebase_data_collection_default_enabled',
];

/** expo-notifications sets up remote push on both platforms, but reminders are local. */
module.exports = function withNoPush(config) {
    const configWithoutEntitlement = withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];
        return modConfig;
    });
    return withAndroidManifest(configWithoutEntitlement, (modConfig) => {
        const application = getMainApplicationOrThrow(modConfig.modResults);
        for (const flag of FIREBASE_FLAGS) {
            addMetaDataItemToMainApplication(application, flag, 'false');
        }
        return modConfig;
    });
};
