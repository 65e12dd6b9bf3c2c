export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function splitDuration(durationMs) {
    return [
        { unit: 'day', count: Math.floor(durationMs / DAY_MS) },
        { unit: 'hour', count: Math.floor((durationMs % DAY_MS) / HOUR_MS) },
        { unit: 'minute', count: Math.floor((durationMs % HOUR_MS) / MINUTE_MS) },
        { unit: 'second', count: Math.floor((durationMs % MINUTE_MS) / SECOND_MS) },
    ];
}

function splitRoundedUp(durationMs, stepMs) {
    return splitDuration(Math.ceil(durationMs / stepMs) * stepMs);
}

/** The Time Monitor's `{ unit, count }` parts: up to the minute, or seconds in the last one. */
export function getRemainingParts(remainingMs) {
    if (remainingMs <= MINUTE_MS - SECOND_MS) {
        return splitRoundedUp(remainingMs, SECOND_MS).slice(-1);
    }
    const parts = splitRoundedUp(remainingMs, MINUTE_MS).slice(0, -1);
    return parts.slice(parts.findIndex((part) => part.count > 0));
}

/** The largest whole unit of `overdueMs`, or undefined in the first minute. */
export function getOverduePart(overdueMs) {
    return splitDuration(overdueMs)
        .slice(0, -1)
        .find((part) => part.count > 0);
}

/** Three parts: days to minutes, or hours to seconds in the last day. */
export function getCountdownBlocks(remainingMs) {
    return remainingMs > DAY_MS - SECOND_MS
        ? splitRoundedUp(remainingMs, MINUTE_MS).slice(0, -1)
        : splitRoundedUp(Math.max(0, remainingMs), SECOND_MS).slice(1);
}
