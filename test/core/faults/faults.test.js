// A longer run: FAULT_STEPS=100000 FAULT_SEED=1 npx jest test/core/faults
// A failure prints its shortened sequence and a seed, which FAULT_SEED runs first.

import fc from 'fast-check';

import { CoreError } from '../../../core/errors';
import { getLockoutRemainingMs } from '../../../core/vault/lockout';
import { lockVault } from '../../../core/vault/session';
import { flushPromises } from '../../support/test_core';
import { COMMANDS, steps } from './commands';
import { checkAccountOrder, checkData } from './data_invariants';
import { createModel } from './model';
import { createPhone, runInBackground } from './phone';
import { checkNotifications, checkReminderList, checkWidgets } from './reminder_invariants';

const STEP_COUNT = Number(process.env.FAULT_STEPS ?? 600);
const FIRST_SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = 60_000 + STEP_COUNT * 100;

/** Runs the step with its faults, and waits for the notifications and widgets to follow. */
async function runCommand(
    phone,
    model,
    { commandName, input, failingWriteNumber, hasConcurrentLock },
) {
    const { database } = phone.adapters;
    const initialWriteCount = database.writeCount;
    let errorCode = null;

    database.failWrite(failingWriteNumber ?? Infinity);
    const startCommand = async () => COMMANDS[commandName].run(phone, input, model);
    const completion = startCommand();
    if (hasConcurrentLock) {
        lockVault(phone.core);
    }
    try {
        await completion;
    } catch (error) {
        if (!(error instanceof CoreError)) {
            throw error;
        }
        errorCode = error.code;
    }
    // The lockout has its own tests, and is not modelled.
    phone.core.clock.advance(getLockoutRemainingMs(phone.core));
    await flushPromises();
    database.failWrite(Infinity);

    const writeCount = database.writeCount - initialWriteCount;
    return { errorCode, hasWriteFailed: writeCount >= (failingWriteNumber ?? Infinity) };
}

/** A command that a fault aborted must change nothing. Any other must do as the model does. */
function updateModel(
    model,
    { commandName, input, hasConcurrentLock },
    { errorCode, hasWriteFailed },
) {
    const command = COMMANDS[commandName];
    const isAborted =
        (hasWriteFailed && errorCode === 'writeFailed') ||
        (hasConcurrentLock && errorCode === 'locked');
    if (!isAborted) {
        expect(errorCode).toBe(command.getError?.(model, input) ?? null);
    }
    if (errorCode === null) {
        command.apply?.(model, input);
    }
    if (hasConcurrentLock) {
        model.isUnlocked = false;
    }
}

async function checkInvariants(phone, model, { hasWriteFailed }) {
    await checkData(phone, model);
    checkNotifications(phone, model);

    // Derived rows that could not be written are only repaired at the next resume.
    if (hasWriteFailed) {
        runInBackground(phone.core);
        await flushPromises();
    }
    checkAccountOrder(phone, model);
    checkReminderList(phone, model);
    checkWidgets(phone, model);

    const recordedErrors = phone.core.crashReports.recordedErrors.splice(0);
    expect(
        recordedErrors.filter((error) => !hasWriteFailed || error.code !== 'writeFailed'),
    ).toEqual([]);
}

/** Returns the number of steps that were not skipped. */
async function runSequence(platform, sequence) {
    const phone = await createPhone(platform);
    const model = createModel();
    let stepCount = 0;
    for (const step of sequence) {
        if (COMMANDS[step.commandName].canRun?.(model, step.input) ?? true) {
            const result = await runCommand(phone, model, step);
            updateModel(model, step, result);
            await checkInvariants(phone, model, result);
            stepCount += 1;
        }
    }
    return stepCount;
}

test(
    `matches the model over ${STEP_COUNT} random steps with injected faults`,
    async () => {
        let stepCount = 0;
        const property = fc.asyncProperty(
            fc.constantFrom('android', 'ios'),
            fc.array(steps, { maxLength: 300, size: 'max' }),
            async (platform, sequence) => {
                stepCount += await runSequence(platform, sequence);
            },
        );

        for (let seed = FIRST_SEED; stepCount < STEP_COUNT; seed += 1) {
            await fc.assert(property, {
                seed,
                numRuns: 1,
                unbiased: true,
                includeErrorInReport: true,
            });
        }
    },
    TIMEOUT_MS,
);
