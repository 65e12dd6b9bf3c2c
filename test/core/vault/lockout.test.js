import { DAY_MS } from '../../../core/reminders/durations';
import {
    getLockoutRemainingMs,
    getRemainingAttemptCount,
    recordFailedAttempt,
} from '../../../core/vault/lockout';
import { lockVault } from '../../../core/vault/session';
import { MASTER_PASSWORD, WRONG_MASTER_PASSWORD } from '../../../dev/test_logins';
import { attemptUnlock, changeToNewPassword, failUnlock } from '../../support/master_password';
import { createTestVault, reopenCore } from '../../support/test_core';

let core;

beforeEach(async () => {
    core = await createTestVault();
    lockVault(core);
});

describe('failure count', () => {
    test('allows a fifth attempt', async () => {
        await failUnlock(core, 4);

        expect(await attemptUnlock(core, MASTER_PASSWORD)).toBe('unlocked');
    });

    test('resets after a correct password', async () => {
        await failUnlock(core, 2);

        await attemptUnlock(core, MASTER_PASSWORD);

        expect(getRemainingAttemptCount(await reopenCore(core))).toBe(5);
    });

    test('survives a restart', async () => {
        await failUnlock(core, 2);

        expect(getRemainingAttemptCount(await reopenCore(core))).toBe(3);
    });

    test('ignores an empty password', async () => {
        expect(await attemptUnlock(core, '')).toBe('invalidInput');
        expect(getRemainingAttemptCount(core)).toBe(5);
    });

    test('includes a wrong current password in a password change', async () => {
        const change = changeToNewPassword(core, { currentPassword: WRONG_MASTER_PASSWORD });

        await expect(change).rejects.toMatchObject({ code: 'wrongPassword' });
        expect(getRemainingAttemptCount(core)).toBe(4);
    });

    test('includes an attempt that cannot be written', async () => {
        core.database.failWrite(1);

        expect(await attemptUnlock(core, WRONG_MASTER_PASSWORD)).toBe('wrongPassword');
        expect(getRemainingAttemptCount(core)).toBe(4);
    });

    test('does not block an unlock when its reset cannot be written', async () => {
        await failUnlock(core, 1);
        core.database.failWrite(1);

        expect(await attemptUnlock(core, MASTER_PASSWORD)).toBe('unlocked');
    });

    test('starts a 30 s lockout at the fifth failure', async () => {
        const codes = await failUnlock(core, 5);

        expect(codes).toEqual(Array(5).fill('wrongPassword'));
        expect(getLockoutRemainingMs(core)).toBe(30_000);
    });

    test.each([WRONG_MASTER_PASSWORD, MASTER_PASSWORD])(
        'refuses %s if the lockout starts during its key derivation',
        async (password) => {
            await failUnlock(core, 4);

            const results = await Promise.all([
                attemptUnlock(core, WRONG_MASTER_PASSWORD),
                attemptUnlock(core, password),
            ]);

            expect(results).toEqual(['wrongPassword', 'lockedOut']);
            expect(getLockoutRemainingMs(core)).toBe(30_000);
        },
    );
});

describe('lockout', () => {
    beforeEach(() => failUnlock(core, 5));

    test('refuses the correct password for 29.999 s', async () => {
        core.clock.advance(29_999);

        expect(await attemptUnlock(core, MASTER_PASSWORD)).toBe('lockedOut');
    });

    test('ends after 30 s', async () => {
        core.clock.advance(30_000);

        expect(await attemptUnlock(core, MASTER_PASSWORD)).toBe('unlocked');
    });

    test('refuses a password change', async () => {
        await expect(changeToNewPassword(core)).rejects.toMatchObject({ code: 'lockedOut' });
    });

    test('is not ended by a late failure of another prompt', () => {
        recordFailedAttempt(core);

        expect(getLockoutRemainingMs(core)).toBe(30_000);
    });

    test('continues after a restart', async () => {
        core.clock.advance(10_000);

        expect(getLockoutRemainingMs(await reopenCore(core))).toBe(20_000);
    });

    test.each([
        [12_000, 18_000],
        [30_000, 0],
    ])('%i ms after a reboot, has %i ms left', async (uptimeMs, expectedMs) => {
        core.clock.reboot();
        core.clock.advance(uptimeMs);

        expect(getLockoutRemainingMs(await reopenCore(core))).toBe(expectedMs);
    });

    test.each([-365, 365])('is unchanged when the date moves by %i days', async (dayCount) => {
        core.clock.setNow(core.clock.getNow() + dayCount * DAY_MS);

        expect(getLockoutRemainingMs(await reopenCore(core))).toBe(30_000);
    });
});
