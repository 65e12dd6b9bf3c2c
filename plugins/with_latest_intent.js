const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {';
const ON_NEW_INTENT_AND_CREATE = `override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

  ${ON_CREATE}
    if (savedInstanceState != null) intent.data = null`;

/**
 * After process death, Android recreates the activity with its first intent, and React Native
 * drops a new one that arrives while it starts. This makes the initial URL the latest tap.
 */
module.exports = function withLatestIntent(config) {
    return withMainActivity(config, (modConfig) => {
        const { contents } = modConfig.modResults;
        if (!contents.includes(ON_CREATE)) {
            throw new Error(`MainActivity must contain "${ON_CREATE}"`);
        }
        if (!contents.includes('onNewIntent')) {
            modConfig.modResults.contents = contents.replace(ON_CREATE, ON_NEW_INTENT_AND_CREATE);
        }
        return modConfig;
    });
};
