export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant'];
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES];

const TRADITIONAL_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];

function matchLanguageTag(languageTag) {
    const [language, ...subtags] = languageTag.split('-');
    if (language !== 'zh') {
        return language;
    }
    const isTraditional =
        !subtags.includes('Hans') && subtags.some((subtag) => TRADITIONAL_SUBTAGS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns one of LANGUAGES. `languageTags` are the device's BCP 47 tags, preferred first. */
export function resolveLanguage(languagePreference, languageTags) {
    if (languagePreference !== 'system') {
        return languagePreference;
    }
    return languageTags.map(matchLanguageTag).find((tag) => LANGUAGES.includes(tag)) ?? 'en';
}

/** Returns all that text and dates are formatted with. */
export function resolveLocale(localeAdapter, languagePreference) {
    return {
        language: resolveLanguage(languagePreference, localeAdapter.getLanguageTags()),
        timeZone: localeAdapter.getTimeZone(),
        uses24HourClock: localeAdapter.uses24HourClock(),
    };
}
