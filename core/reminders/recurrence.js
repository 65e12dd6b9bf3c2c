import { convertToInstant, convertToWallClock } from './time_zone';

const REPEAT_UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' };

export const REPEATS = ['none', ...Object.keys(REPEAT_UNITS)];

function createSeries({ noteTime, repeat, timeZone }) {
    const unit = REPEAT_UNITS[repeat];
    const start = convertToWallClock(noteTime, timeZone);

    // Adding to the start, not to the previous occurrence, brings day 31 back after February.
    function getOccurrence(index) {
        return index === 0 ? noteTime : convertToInstant(start.add(index, unit), timeZone);
    }

    function findFirstFrom(instant) {
        // The difference can undercount by one period, so the loop runs at most twice.
        let index = Math.max(0, convertToWallClock(instant, timeZone).diff(start, unit));
        let occurrence = getOccurrence(index);
        while (occurrence < instant) {
            index += 1;
            occurrence = getOccurrence(index);
        }
        return { index, occurrence };
    }

    return { getOccurrence, findFirstFrom };
}

/** Returns the first occurrence at or after `now`; without a repeat, `noteTime` even if past. */
export function getNextOccurrence(schedule, now) {
    if (schedule.repeat === 'none' || schedule.noteTime >= now) {
        return schedule.noteTime;
    }
    return createSeries(schedule).findFirstFrom(now).occurrence;
}

/** For a repeat: the last occurrence at or before `now` (or null), and the first one after it. */
export function getAdjacentOccurrences(schedule, now) {
    const series = createSeries(schedule);
    const { index, occurrence } = series.findFirstFrom(now + 1);
    return { previous: index > 0 ? series.getOccurrence(index - 1) : null, next: occurrence };
}

/** Returns the first occurrence strictly after `instant`, or null if there is none. */
export function getOccurrenceAfter(schedule, instant) {
    const occurrence = getNextOccurrence(schedule, instant + 1);
    return occurrence > instant ? occurrence : null;
}

/** Returns up to `count` occurrences after `now`. */
export function listOccurrences(schedule, now, count) {
    const occurrence = count > 0 ? getOccurrenceAfter(schedule, now) : null;
    return occurrence === null
        ? []
        : [occurrence, ...listOccurrences(schedule, occurrence, count - 1)];
}
