import { createInstance } from 'i18next';

import en from './en';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

export const CATALOGUES = { en, 'zh-Hans': zhHans, 'zh-Hant': zhHant };

/** Each language is named in itself, so that it can be found from any other. */
export const LANGUAGE_NAMES = { en: 'English', 'zh-Hans': '简体中文', 'zh-Hant': '繁體中文' };

const instances = new Map();

/** Returns the i18next instance of `language`. */
export function getI18n(language) {
    if (!instances.has(language)) {
        const instance = createInstance();
        instance.init({
            lng: language,
            resources: { [language]: { translation: CATALOGUES[language] } },
            initAsync: false,
            // React Native renders text, never markup.
            interpolation: { escapeValue: false },
        });
        // The built-in formatter constructs and keeps a NumberFormat for each distinct value.
        const numberFormat = new Intl.NumberFormat(language);
        instance.services.formatter.add('number', (value) => numberFormat.format(value));
        instances.set(language, instance);
    }
    return instances.get(language);
}

/** The `t` function for code that runs outside React, such as notifications and widgets. */
export function getTranslator(language) {
    return getI18n(language).t;
}
