import { DAY_MS, getCountdownBlocks, HOUR_MS, MINUTE_MS } from '../../../core/reminders/durations';
import { createTimeFormatter } from '../../../core/reminders/time_formatter';
import { getNextWholeHour } from '../../../core/reminders/time_zone';

const NOW = Date.parse('2027-01-08T09:41Z');

function createFormatter(locale) {
    return createTimeFormatter({
        language: 'en',
        timeZone: 'UTC',
        uses24HourClock: false,
        ...locale,
    });
}

describe('formatCountdown', () => {
    const LONG_DURATION_MS = 3 * DAY_MS + 4 * HOUR_MS + 12 * MINUTE_MS;

    test.each([
        [LONG_DURATION_MS, '3d 4h 12m'],
        [DAY_MS - 1, '1d 0h 0m'],
        [2 * HOUR_MS + 1, '2h 1m'],
        [2 * HOUR_MS, '2h 0m'],
        [2 * HOUR_MS - 59_999, '2h 0m'],
        [HOUR_MS - 1, '1h 0m'],
        [45 * MINUTE_MS, '45m'],
        [60_001, '2m'],
        [59_001, '1m'],
        [59_000, '59s'],
        [1, '1s'],
        [0, 'Due now'],
        [-59_999, 'Due now'],
        [-MINUTE_MS, 'Overdue 1m'],
        [-3 * HOUR_MS + 1, 'Overdue 2h'],
        [-400 * DAY_MS, 'Overdue 400d'],
    ])('shows %i ms as %s', (remainingMs, expectedText) => {
        expect(createFormatter().formatCountdown(NOW + remainingMs, NOW)).toBe(expectedText);
    });

    test.each([
        ['zh-Hans', LONG_DURATION_MS, '3天 4小时 12分'],
        ['zh-Hant', LONG_DURATION_MS, '3天 4小時 12分'],
        ['zh-Hans', -2 * HOUR_MS, '逾期 2小时'],
        ['zh-Hant', -2 * HOUR_MS, '逾期 2小時'],
    ])('in %s, shows %i ms as %s', (language, remainingMs, expectedText) => {
        expect(createFormatter({ language }).formatCountdown(NOW + remainingMs, NOW)).toBe(
            expectedText,
        );
    });

    test('keeps the largest units up to maxPartCount', () => {
        expect(createFormatter().formatCountdown(NOW + LONG_DURATION_MS, NOW, 2)).toBe('3d 4h');
    });
});

test.each([
    [DAY_MS + 1, { day: 1, hour: 0, minute: 1 }],
    [DAY_MS - 999, { day: 1, hour: 0, minute: 0 }],
    [DAY_MS - 1000, { hour: 23, minute: 59, second: 59 }],
    [-5000, { hour: 0, minute: 0, second: 0 }],
])('getCountdownBlocks splits %i ms into %j', (remainingMs, expectedCounts) => {
    const entries = getCountdownBlocks(remainingMs).map(({ unit, count }) => [unit, count]);

    expect(entries).toEqual(Object.entries(expectedCounts));
});

describe('formatDateTime', () => {
    test.each([
        ['en', '2027-01-08T10:26Z', 'Today, 10:26 AM'],
        ['en', '2027-01-09T00:00Z', 'Tomorrow, 12:00 AM'],
        ['en', '2027-01-07T23:59Z', 'Yesterday, 11:59 PM'],
        ['en', '2027-02-08T15:05Z', 'Feb 8, 3:05 PM'],
        ['en', '1965-02-08T15:05Z', 'Feb 8, 1965, 3:05 PM'],
        ['zh-Hans', '2027-01-08T10:26Z', '今天 上午10:26'],
        ['zh-Hans', '2028-02-08T15:05Z', '2028年2月8日 下午3:05'],
        ['zh-Hant', '2027-01-09T11:00Z', '明天 上午11:00'],
        ['zh-Hant', '2027-02-08T15:05Z', '2月8日 下午3:05'],
    ])('in %s, shows %s as %s', (language, time, expectedText) => {
        expect(createFormatter({ language }).formatDateTime(Date.parse(time), NOW)).toBe(
            expectedText,
        );
    });

    test('counts days in the device zone', () => {
        const formatter = createFormatter({ timeZone: 'Asia/Taipei' });

        expect(formatter.formatDateTime(Date.parse('2027-01-08T16:05Z'), NOW)).toBe(
            'Tomorrow, 12:05 AM',
        );
    });

    test('follows a 24-hour clock', () => {
        const formatter = createFormatter({ uses24HourClock: true });

        expect(formatter.formatDateTime(Date.parse('2027-01-08T00:05Z'), NOW)).toBe('Today, 00:05');
    });
});

test.each([
    ['en', 'Fri, Jan 8, 2027'],
    ['zh-Hans', '2027年1月8日 周五'],
    ['zh-Hant', '2027年1月8日 週五'],
])('formatPattern names the weekday in %s', (language, expectedText) => {
    expect(createFormatter({ language }).formatPattern(NOW, 'weekdayDate')).toBe(expectedText);
});

test.each([
    ['en', -5, 'today'],
    ['en', 0, 'today'],
    ['en', 1, 'yesterday'],
    ['en', 3, '3 days ago'],
    ['zh-Hans', 1, '昨天'],
    ['zh-Hant', 3, '3 天前'],
])('formatAge in %s shows %i days as %s', (language, dayCount, expectedText) => {
    expect(createFormatter({ language }).formatAge(NOW - dayCount * DAY_MS, NOW)).toBe(
        expectedText,
    );
});

test.each([
    ['UTC', '2027-01-08T09:00Z', '2027-01-08T10:00Z'],
    ['Asia/Kolkata', '2027-01-08T15:11+05:30', '2027-01-08T16:00+05:30'],
    ['America/New_York', '2027-03-14T01:30-05:00', '2027-03-14T03:00-04:00'],
])('getNextWholeHour in %s after %s is %s', (timeZone, now, expectedTime) => {
    expect(getNextWholeHour(Date.parse(now), timeZone)).toBe(Date.parse(expectedTime));
});
