import 'dayjs/locale/zh-cn';
import 'dayjs/locale/zh-tw';

import { getTranslator } from '../../locales/i18n';
import { capitalizeFirstLetter } from '../text';
import { getOverduePart, getRemainingParts } from './durations';
import { convertToWallClock } from './time_zone';

const DAYJS_LOCALES = { en: 'en', 'zh-Hans': 'zh-cn', 'zh-Hant': 'zh-tw' };
const RELATIVE_DAY_KEYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

/** Takes a locale from `resolveLocale`. Every argument below is in epoch milliseconds. */
export function createTimeFormatter({ language, timeZone, uses24HourClock }) {
    const t = getTranslator(language);
    const getWallClock = (instant) =>
        convertToWallClock(instant, timeZone).locale(DAYJS_LOCALES[language]);
    const formatPart = ({ unit, count }) => t(`time.shortUnits.${unit}`, { value: count });

    /** `pattern` is a key of `time.patterns`. */
    function formatPattern(instant, pattern) {
        return getWallClock(instant).format(t(`time.patterns.${pattern}`));
    }

    function countDaysBetween(start, end) {
        return getWallClock(end).startOf('day').diff(getWallClock(start).startOf('day'), 'day');
    }

    function formatTime(instant) {
        // dayjs's own Chinese day periods would call 11:00 noon.
        const halfDayPattern = getWallClock(instant).hour() < 12 ? 'timeAm' : 'timePm';
        return formatPattern(instant, uses24HourClock ? 'time24' : halfDayPattern);
    }

    /** "today", "Feb 8" or "Feb 8, 2028". */
    function formatDay(instant, now) {
        const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(now, instant)];
        if (relativeKey) {
            return t(relativeKey);
        }
        const isThisYear = getWallClock(instant).year() === getWallClock(now).year();
        return formatPattern(instant, isThisYear ? 'monthDay' : 'date');
    }

    /** "Today, 10:26 AM". */
    function formatDateTime(instant, now) {
        const day = capitalizeFirstLetter(formatDay(instant, now));
        return t('time.dayAndTime', { day, time: formatTime(instant) });
    }

    /** "today", "yesterday" or "3 days ago". */
    function formatAge(instant, now) {
        const count = Math.max(0, countDaysBetween(instant, now));
        return t(RELATIVE_DAY_KEYS[-count] ?? 'time.daysAgo', { count });
    }

    /** The Time Monitor: "3d 4h 12m" or "Overdue 2h". `maxPartCount` keeps the largest units. */
    function formatCountdown(dueAt, now, maxPartCount = Infinity) {
        if (dueAt > now) {
            return getRemainingParts(dueAt - now)
                .slice(0, maxPartCount)
                .map(formatPart)
                .join(' ');
        }
        const part = getOverduePart(now - dueAt);
        return part ? t('time.overdue', { duration: formatPart(part) }) : t('time.dueNow');
    }

    return { formatAge, formatCountdown, formatDateTime, formatDay, formatPattern, formatTime };
}
