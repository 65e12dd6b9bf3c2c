import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, SECOND_MS } from './durations';

dayjs.extend(utc);

// Both constructing and calling a DateTimeFormat are slow, so the results are memoized.
const formatters = new Map();
const dayStartOffsets = new Map();

function getFormatter(timeZone) {
    if (!formatters.has(timeZone)) {
        const formatter = new Intl.DateTimeFormat('en-US', {
            timeZone,
            hour12: false,
            year: 'numeric',
            month: 'numeric',
            day: 'numeric',
            hour: 'numeric',
            minute: 'numeric',
            second: 'numeric',
        });
        formatters.set(timeZone, formatter);
    }
    return formatters.get(timeZone);
}

function computeUtcOffsetMs(instant, timeZone) {
    const fields = {};
    for (const { type, value } of getFormatter(timeZone).formatToParts(instant)) {
        fields[type] = Number(value);
    }
    const { year, month, day, hour, minute, second } = fields;
    // `hour12: false` formats midnight as 24 on some engines.
    const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
    return wallClockMs - Math.floor(instant / SECOND_MS) * SECOND_MS;
}

/** `dayIndex` counts UTC days from the epoch. */
function getDayStartOffsetMs(dayIndex, timeZone) {
    const key = `${timeZone}:${dayIndex}`;
    if (!dayStartOffsets.has(key)) {
        dayStartOffsets.set(key, computeUtcOffsetMs(dayIndex * DAY_MS, timeZone));
    }
    return dayStartOffsets.get(key);
}

function getUtcOffsetMs(instant, timeZone) {
    const dayIndex = Math.floor(instant / DAY_MS);
    const offsetMs = getDayStartOffsetMs(dayIndex, timeZone);
    const hasTransition = offsetMs !== getDayStartOffsetMs(dayIndex + 1, timeZone);
    return hasTransition ? computeUtcOffsetMs(instant, timeZone) : offsetMs;
}

export function isValidTimeZone(timeZone) {
    try {
        getFormatter(timeZone);
        return true;
    } catch {
        return false;
    }
}

/** Returns a UTC-mode dayjs object whose fields are the wall-clock time in `timeZone`. */
export function convertToWallClock(instant, timeZone) {
    return dayjs.utc(instant + getUtcOffsetMs(instant, timeZone));
}

/** A time skipped by DST moves forward by the gap; a repeated one gives its first instant. */
export function convertToInstant(wallClock, timeZone) {
    const wallClockMs = wallClock.valueOf();
    const offsetBefore = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
    const isInEffect = (offset) => getUtcOffsetMs(wallClockMs - offset, timeZone) === offset;
    if (isInEffect(offsetBefore)) {
        return wallClockMs - offsetBefore;
    }
    const offsetAfter = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
    return wallClockMs - (isInEffect(offsetAfter) ? offsetAfter : offsetBefore);
}

export function getNextWholeHour(now, timeZone) {
    const wallClock = convertToWallClock(now, timeZone);
    return now + wallClock.add(1, 'hour').startOf('hour').diff(wallClock);
}
