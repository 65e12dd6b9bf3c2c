import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../../core/reminders/durations';
import {
    COMPOSED_MASTER_PASSWORD,
    MASTER_PASSWORD,
    NEW_MASTER_PASSWORD,
} from '../../../dev/test_logins';

/** Close to a month end, and to DST changes in both hemispheres. */
export const START_TIME = Date.parse('2027-03-27T12:00Z');

// Ids come from small pools, so that a command meets new, existing and deleted records.
function createIdArbitrary(prefix, count) {
    return fc.nat(count - 1).map((index) => `${prefix}-${index}`);
}

export const groupIds = createIdArbitrary('group', 3);
export const accountIds = createIdArbitrary('account', 4);
export const noteIds = createIdArbitrary('note', 5);
export const todoIds = createIdArbitrary('todo', 5);

export const names = fc.constantFrom(
    'Bank',
    'bank',
    'Bank 10',
    'Bank 2',
    '青山',
    '海風',
    '中華',
    "100%_'",
    '{{x}} 🔑',
);

export const secrets = fc.oneof(
    fc.constantFrom('', '  k9 Tz ', 'a\0b', '密'.repeat(1000)),
    fc.string({ unit: 'binary' }),
);

export const masterPasswords = fc.constantFrom(
    MASTER_PASSWORD,
    NEW_MASTER_PASSWORD,
    COMPOSED_MASTER_PASSWORD,
);

export const timeZones = fc.constantFrom(
    'UTC',
    'Asia/Taipei',
    'Europe/Berlin',
    'America/St_Johns',
    'Australia/Lord_Howe',
);

export const instants = fc.oneof(
    fc.integer({ min: -100, max: 100 }).map((count) => START_TIME + count * 30 * MINUTE_MS),
    fc.integer({ min: -400, max: 400 }).map((count) => START_TIME + count * DAY_MS),
);

export const durations = fc.constantFrom(
    0,
    MINUTE_MS,
    5 * MINUTE_MS,
    30 * MINUTE_MS,
    DAY_MS,
    70 * DAY_MS,
);

/** Is true in one of `period` values. */
export function createRareBoolean(period) {
    return fc.nat(period - 1).map((value) => value === period - 1);
}
