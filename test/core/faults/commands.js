import fc from 'fast-check';

import { ACCOUNT_COMMANDS } from './account_commands';
import { createRareBoolean } from './arbitraries';
import { DEVICE_COMMANDS } from './device_commands';
import { NOTE_COMMANDS } from './note_commands';
import { TODO_COMMANDS } from './todo_commands';
import { VAULT_COMMANDS } from './vault_commands';

/**
 * A command has these members, of which the last three are optional:
 * - `weight`: its relative frequency
 * - `input`: an arbitrary for each field of its input
 * - `run(phone, input, model)`: calls the real core
 * - `canRun(model, input)`: false skips the step
 * - `getError(model, input)`: the code that `run` must throw, or null
 * - `apply(model, input)`: makes the change that a successful `run` must make
 */
export const COMMANDS = {
    ...ACCOUNT_COMMANDS,
    ...NOTE_COMMANDS,
    ...TODO_COMMANDS,
    ...VAULT_COMMANDS,
    ...DEVICE_COMMANDS,
};

// Most commands make a few writes, but a restore makes dozens.
const writeNumbers = fc.oneof(
    { weight: 3, arbitrary: fc.integer({ min: 1, max: 4 }) },
    { weight: 2, arbitrary: fc.integer({ min: 1, max: 10 }) },
    { weight: 1, arbitrary: fc.integer({ min: 1, max: 35 }) },
);

/** A command with its input, and the faults to inject while it runs. */
export const steps = fc.oneof(
    ...Object.entries(COMMANDS).map(([commandName, { weight, input }]) => ({
        weight,
        arbitrary: fc.record(
            {
                commandName: fc.constant(commandName),
                input: fc.record(input, { noNullPrototype: true }),
                failingWriteNumber: fc.oneof(fc.constant(null), fc.constant(null), writeNumbers),
                hasConcurrentLock: createRareBoolean(30),
            },
            { noNullPrototype: true },
        ),
    })),
);
