export function createFakeLocale(initialValues) {
    const values = { uses24HourClock: false, ...initialValues };

    return {
        getLanguageTags: () => values.languageTags,
        getTimeZone: () => values.timeZone,
        uses24HourClock: () => values.uses24HourClock,

        setLanguageTags(languageTags) {
            values.languageTags = languageTags;
        },
        setTimeZone(timeZone) {
            values.timeZone = timeZone;
        },
        setUses24HourClock(uses24HourClock) {
            values.uses24HourClock = uses24HourClock;
        },
    };
}
