/** Reads on every call, because the zone and the languages can change while the app runs. */
export function createLocaleAdapter(Localization) {
    return {
        getLanguageTags: () => Localization.getLocales().map((locale) => locale.languageTag),
        getTimeZone() {
            // Some Hermes builds on iOS reject an alias such as Asia/Kolkata until a default
            // formatter has registered it as the device's zone.
            new Intl.DateTimeFormat();
            return Localization.getCalendars()[0].timeZone;
        },
        uses24HourClock: () => Boolean(Localization.getCalendars()[0].uses24hourClock),
    };
}
