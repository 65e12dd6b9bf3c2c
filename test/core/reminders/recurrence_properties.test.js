import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../../core/reminders/durations';
import {
    getAdjacentOccurrences,
    getNextOccurrence,
    listOccurrences,
} from '../../../core/reminders/recurrence';
import {
    findInstant,
    getWallClock,
    listReferenceOccurrences,
} from '../../support/reference_recurrence';

const RUN_OPTIONS = { seed: 1, numRuns: 2000 };
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Instants at which a zone's offset changes. */
const TRANSITIONS = [
    ['America/New_York', '2027-03-14T07:00Z'],
    ['America/New_York', '2027-11-07T06:00Z'],
    ['Europe/Berlin', '2024-03-31T01:00Z'],
    ['Europe/Berlin', '2027-10-31T01:00Z'],
    ['America/St_Johns', '2006-10-29T02:31Z'], // Back across midnight
    ['America/Sao_Paulo', '2018-11-04T03:00Z'], // Skips midnight
    ['Australia/Adelaide', '2027-04-03T16:30Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
    ['Pacific/Chatham', '2027-09-25T14:00Z'],
    ['Asia/Kathmandu', '1985-12-31T18:30Z'], // 15 minutes
    ['Asia/Kolkata', '1905-12-31T18:38:50Z'], // 8 minutes 50 seconds
    ['Antarctica/Troll', '2027-03-28T01:00Z'], // 2 hours
    ['Pacific/Apia', '2011-12-30T10:00Z'], // Skips a day
    ['Pacific/Kiritimati', '1994-12-31T10:00Z'], // Skips the last day of a year
    ['Pacific/Kwajalein', '1969-09-30T13:00Z'], // Repeats 23 hours
];

const repeats = fc.constantFrom('daily', 'weekly', 'monthly', 'yearly');
const instants = fc.noBias(
    fc.integer({ min: Date.parse('1900-01-01'), max: Date.parse('2110-01-01') }),
);

const randomCases = fc.record({
    repeat: repeats,
    timeZone: fc.constantFrom('UTC', 'Asia/Taipei', ...TRANSITIONS.map(([zone]) => zone)),
    noteTime: instants,
    now: instants,
});

/** Cases in which `now`, and often an occurrence, lie within 26 hours of a transition. */
const transitionCases = fc
    .record({
        repeat: repeats,
        transition: fc.constantFrom(...TRANSITIONS),
        ageInDays: fc.constantFrom(0, 1, 7, 28, 30, 31, 61, 365, 366, 1461),
        noteQuarterHours: fc.integer({ min: -104, max: 104 }),
        nowQuarterHours: fc.integer({ min: -104, max: 104 }),
    })
    .map(
        ({
            repeat,
            transition: [timeZone, time],
            ageInDays,
            noteQuarterHours,
            nowQuarterHours,
        }) => {
            const wallClock =
                getWallClock(Date.parse(time), timeZone) + noteQuarterHours * QUARTER_HOUR_MS;
            return {
                repeat,
                timeZone,
                noteTime: findInstant(wallClock - ageInDays * DAY_MS, timeZone),
                now: Date.parse(time) + nowQuarterHours * QUARTER_HOUR_MS,
            };
        },
    );

test.each(TRANSITIONS)('the offset of %s changes at %s', (timeZone, time) => {
    const instant = Date.parse(time);

    expect(getWallClock(instant, timeZone) - getWallClock(instant - 1, timeZone)).not.toBe(1);
});

describe.each([
    ['from 1900 to 2110', randomCases],
    ['around offset changes', transitionCases],
])('%s', (_, cases) => {
    function assertProperty(check) {
        fc.assert(
            fc.property(cases, ({ now, ...schedule }) => check(schedule, now)),
            RUN_OPTIONS,
        );
    }

    test('getNextOccurrence matches the reference', () => {
        assertProperty((schedule, now) => {
            expect([getNextOccurrence(schedule, now)]).toEqual(
                listReferenceOccurrences(schedule, now - 1, 1),
            );
        });
    });

    test('listOccurrences matches the reference', () => {
        assertProperty((schedule, now) => {
            expect(listOccurrences(schedule, now, 3)).toEqual(
                listReferenceOccurrences(schedule, now, 3),
            );
        });
    });

    test('getAdjacentOccurrences returns consecutive occurrences on each side of now', () => {
        assertProperty((schedule, now) => {
            fc.pre(schedule.noteTime <= now);

            const { previous, next } = getAdjacentOccurrences(schedule, now);

            expect(previous).toBeLessThanOrEqual(now);
            expect(next).toBeGreaterThan(now);
            expect([previous, next]).toEqual(listReferenceOccurrences(schedule, previous - 1, 2));
        });
    });
});
