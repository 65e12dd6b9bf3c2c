// A brute-force reference that shares no code with core/reminders. It walks the calendar one day
// at a time. A wall-clock time is held as the epoch milliseconds of the same reading in UTC.

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const OFFSET_SAMPLE_HOURS = [-36, -12, 0, 12, 36];

const offsetFormatters = {};

function getOffsetMs(instant, timeZone) {
    offsetFormatters[timeZone] ??= new Intl.DateTimeFormat('en', {
        timeZone,
        timeZoneName: 'longOffset',
    });
    const offsetText = offsetFormatters[timeZone].format(instant).split('GMT')[1];
    const [hours, minutes = 0, seconds = 0] = offsetText.slice(1).split(':').map(Number);
    return (offsetText.startsWith('+') ? 1000 : -1000) * (hours * 3600 + minutes * 60 + seconds);
}

/** Tries every offset that the zone uses around `wallClock`. */
export function findInstant(wallClock, timeZone) {
    const offsets = OFFSET_SAMPLE_HOURS.map((hours) =>
        getOffsetMs(wallClock + hours * HOUR_MS, timeZone),
    );
    const candidates = [...new Set(offsets)].map((offset) => wallClock - offset);
    const matches = candidates.filter((instant) => getWallClock(instant, timeZone) === wallClock);
    // A repeated time has two matches. A skipped one has none, and moves forward by the gap.
    return matches.length > 0 ? Math.min(...matches) : Math.max(...candidates);
}

export function getWallClock(instant, timeZone) {
    return instant + getOffsetMs(instant, timeZone);
}

function isRepeatDay(repeat, start, day) {
    const isLastDayOfMonth = new Date(day.getTime() + DAY_MS).getUTCDate() === 1;
    const isMonthlyDay =
        day.getUTCDate() === start.getUTCDate() ||
        (isLastDayOfMonth && day.getUTCDate() < start.getUTCDate());
    return {
        daily: true,
        weekly: day.getUTCDay() === start.getUTCDay(),
        monthly: isMonthlyDay,
        yearly: isMonthlyDay && day.getUTCMonth() === start.getUTCMonth(),
    }[repeat];
}

/** Returns the first `count` occurrences strictly after `after`. */
export function listReferenceOccurrences({ noteTime, repeat, timeZone }, after, count) {
    const occurrences = noteTime > after ? [noteTime] : [];
    if (repeat === 'none') {
        return occurrences;
    }
    const start = getWallClock(noteTime, timeZone);
    const skippedDayCount = Math.max(0, Math.floor((after - start) / DAY_MS) - 3);
    for (
        let day = start + (skippedDayCount + 1) * DAY_MS;
        occurrences.length < count;
        day += DAY_MS
    ) {
        if (isRepeatDay(repeat, new Date(start), new Date(day))) {
            const instant = findInstant(day, timeZone);
            if (instant > (occurrences.at(-1) ?? after)) {
                occurrences.push(instant);
            }
        }
    }
    return occurrences;
}
