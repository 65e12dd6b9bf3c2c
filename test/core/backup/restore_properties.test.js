import fc from 'fast-check';

import { readAccountPassword } from '../../../core/accounts/accounts';
import { NOTE_COLORS } from '../../../core/notes/notes';
import { REPEATS } from '../../../core/reminders/recurrence';
import { normalizeName } from '../../../core/text';
import { addTodo, setTodoDone } from '../../../core/todos/todos';
import {
    createBackupText,
    createSeededBackupText,
    createSeededVault,
    dumpRestorableData,
    restoreText,
} from '../../support/backups';
import { dumpTables } from '../../support/database_inspection';
import { addAccount, addGroup, addNote } from '../../support/records';
import { createTestVault, openTestCore, restartCore } from '../../support/test_core';

const SEED = 20270108;

const textArbitrary = fc.string({ unit: 'binary', maxLength: 30 });
const nameArbitrary = textArbitrary.filter((text) => normalizeName(text) !== '');
const accountArbitrary = fc.record({
    name: nameArbitrary,
    password: textArbitrary,
    groupIndex: fc.nat(4),
});
const noteArbitrary = fc.record({
    name: nameArbitrary,
    content: textArbitrary,
    color: fc.constantFrom(null, ...NOTE_COLORS),
    accountIndexes: fc.array(fc.nat(), { minLength: 1 }),
    schedule: fc.option(
        fc.record({
            noteTime: fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 0) }),
            timeZone: fc.constantFrom('UTC', 'Asia/Taipei', 'America/New_York'),
            remind: fc.boolean(),
            repeat: fc.constantFrom(...REPEATS),
        }),
    ),
});
const vaultArbitrary = fc.record({
    groupNames: fc.array(nameArbitrary, { maxLength: 4 }),
    accounts: fc.array(accountArbitrary, { minLength: 1 }),
    notes: fc.array(noteArbitrary),
    todos: fc.array(fc.record({ text: nameArbitrary, done: fc.boolean() })),
});

async function createRandomVault({ groupNames, accounts, notes, todos }) {
    const core = await createTestVault();
    const groupIds = groupNames.map((name, index) => addGroup(core, `${index} ${name}`));
    const ids = accounts.map(({ groupIndex, ...account }) =>
        addAccount(core, { ...account, groupId: groupIds[groupIndex] }),
    );
    for (const { accountIndexes, schedule, ...note } of notes) {
        const accountIds = accountIndexes.map((index) => ids[index % ids.length]);
        addNote(core, { ...note, ...schedule, accountIds });
    }
    todos.forEach(({ text, done }, index) => {
        addTodo(core, { id: `todo-${index}`, text });
        setTodoDone(core, `todo-${index}`, done);
    });
    return core;
}

test('a random vault round-trips exactly', async () => {
    const property = fc.asyncProperty(vaultArbitrary, async (vault) => {
        const source = await createRandomVault(vault);
        const core = await openTestCore();
        await restoreText(core, await createBackupText(source));
        expect(dumpRestorableData(core)).toEqual(dumpRestorableData(source));
    });
    await fc.assert(property, { seed: SEED, numRuns: 25 });
});

test.each([
    ['truncation', (bytes, index) => bytes.subarray(0, index)],
    ['changed byte', (bytes, index, byte) => bytes.fill(byte, index, index + 1)],
])('a %s gives an exact restore, or an error and no change', async (_, corruptBytes) => {
    const source = await createSeededVault();
    const text = await createBackupText(source);
    const original = await createTestVault();
    addNote(original);
    const indexArbitrary = fc.oneof(fc.nat(text.indexOf('"payload"')), fc.nat(text.length - 1));

    const property = fc.asyncProperty(indexArbitrary, fc.nat(255), async (index, byte) => {
        const core = await restartCore(original);
        const corruptText = corruptBytes(Buffer.from(text), index, byte).toString();
        const expectedCore = await restoreText(core, corruptText).then(
            () => source,
            (error) => {
                expect(error.code).toMatch(/^(backupCorrupt|backupUnknownVersion|wrongPassword)$/);
                return original;
            },
        );
        expect(dumpRestorableData(core)).toEqual(dumpRestorableData(expectedCore));
    });
    await fc.assert(property, { seed: SEED, numRuns: 150 });
});

test('a failure at each write leaves the data and the key unchanged', async () => {
    const text = await createSeededBackupText();
    const core = await createTestVault();
    const accountId = addAccount(core, { password: 'p@ss' });
    const expectedTables = dumpTables(core);
    const copy = await restartCore(core);
    await restoreText(copy, text);
    expect(copy.database.writeCount).toBeGreaterThan(20);

    for (let writeNumber = 1; writeNumber <= copy.database.writeCount; writeNumber += 1) {
        core.database.failWrite(writeNumber);
        await expect(restoreText(core, text)).rejects.toMatchObject({ code: 'writeFailed' });
        expect(dumpTables(core)).toEqual(expectedTables);
        expect(readAccountPassword(core, accountId)).toBe('p@ss');
    }
});
