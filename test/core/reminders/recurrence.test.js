import {
    getAdjacentOccurrences,
    getNextOccurrence,
    listOccurrences,
} from '../../../core/reminders/recurrence';

function createSchedule(repeat, noteTime, timeZone = 'UTC') {
    return { repeat, noteTime: Date.parse(noteTime), timeZone };
}

test.each([
    [
        'clamps day 31 to each month end',
        'monthly',
        'UTC',
        ['2027-01-31T09:00Z', '2027-02-28T09:00Z', '2027-03-31T09:00Z', '2027-04-30T09:00Z'],
    ],
    [
        'returns to 29 February in a leap year',
        'yearly',
        'UTC',
        ['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29'],
    ],
    [
        'counts months in the zone of the note',
        'monthly',
        'Asia/Taipei',
        ['2027-03-01T07:00+08:00', '2027-04-01T07:00+08:00'],
    ],
    [
        'keeps the wall-clock time when DST ends',
        'daily',
        'Europe/Berlin',
        ['2027-10-30T08:00+02:00', '2027-10-31T08:00+01:00'],
    ],
    [
        'moves a skipped time forward on that day only',
        'daily',
        'America/New_York',
        ['2027-03-13T02:30-05:00', '2027-03-14T03:30-04:00', '2027-03-15T02:30-04:00'],
    ],
    [
        'uses only the first instant of a repeated time',
        'daily',
        'America/New_York',
        ['2027-11-06T01:30-04:00', '2027-11-07T01:30-04:00', '2027-11-08T01:30-05:00'],
    ],
    [
        'follows southern DST',
        'weekly',
        'Australia/Adelaide',
        ['2027-03-30T08:00+10:30', '2027-04-06T08:00+09:30'],
    ],
    [
        'moves forward by a half-hour gap',
        'daily',
        'Australia/Lord_Howe',
        ['2027-10-02T02:15+10:30', '2027-10-03T02:45+11:00', '2027-10-04T02:15+11:00'],
    ],
    [
        'occurs once after a skipped day',
        'daily',
        'Pacific/Apia',
        ['2011-12-29T08:00-10:00', '2011-12-31T08:00+14:00', '2012-01-01T08:00+14:00'],
    ],
])('%s', (_, repeat, timeZone, [noteTime, ...expectedTimes]) => {
    const schedule = createSchedule(repeat, noteTime, timeZone);

    const occurrences = listOccurrences(schedule, schedule.noteTime, expectedTimes.length);

    expect(occurrences).toEqual(expectedTimes.map(Date.parse));
});

describe('getNextOccurrence', () => {
    test.each([
        ['none', '2030-01-01T00:00Z', '2027-01-08T08:00Z'],
        ['daily', '2020-01-01T00:00Z', '2027-01-08T08:00Z'],
        ['daily', '2027-01-10T08:00Z', '2027-01-10T08:00Z'],
        ['daily', '2027-01-10T08:00:00.001Z', '2027-01-11T08:00Z'],
    ])('with repeat %s from 8 January 08:00, at %s returns %s', (repeat, now, expectedTime) => {
        const schedule = createSchedule(repeat, '2027-01-08T08:00Z');

        expect(getNextOccurrence(schedule, Date.parse(now))).toBe(Date.parse(expectedTime));
    });

    test('makes a constant number of zone conversions for a daily note from 1900', () => {
        const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
        const schedule = createSchedule('daily', '1900-01-01T08:00Z', 'Europe/London');

        getNextOccurrence(schedule, Date.parse('2027-07-01T12:00Z'));

        expect(formatToParts.mock.calls.length).toBeLessThanOrEqual(10);
        formatToParts.mockRestore();
    });
});

test('getAdjacentOccurrences counts an occurrence at now as the previous one', () => {
    const schedule = createSchedule('monthly', '2027-01-31T09:00Z');

    expect(getAdjacentOccurrences(schedule, Date.parse('2027-02-28T09:00Z'))).toEqual({
        previous: Date.parse('2027-02-28T09:00Z'),
        next: Date.parse('2027-03-31T09:00Z'),
    });
});

test('listOccurrences is empty for a past time without a repeat', () => {
    const schedule = createSchedule('none', '2027-01-08T08:00Z');

    expect(listOccurrences(schedule, Date.parse('2027-01-09'), 3)).toEqual([]);
});
