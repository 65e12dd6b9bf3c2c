/** The widget catalogue of each language. A widget picker shows it in the device's language. */
module.exports = {
    en: require('../locales/en/widgets.json'),
    'zh-Hans': require('../locales/zh-Hans/widgets.json'),
    'zh-Hant': require('../locales/zh-Hant/widgets.json'),
};
