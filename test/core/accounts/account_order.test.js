import fc from 'fast-check';

import { searchAccounts } from '../../../core/accounts/account_lists';
import { saveAccount } from '../../../core/accounts/accounts';
import { LANGUAGES } from '../../../core/settings/language';
import { savePreferences } from '../../../core/settings/preferences';
import { startServices } from '../../../core/start_core';
import { recordQueries } from '../../support/database_inspection';
import { addAccount } from '../../support/records';
import {
    createTestVault,
    getRestartOptions,
    openTestCore,
    restartCore,
    startTestVault,
} from '../../support/test_core';

const NAMES_BY_PINYIN = ['海風', '青山', '中華'];
const NAMES_BY_STROKE_COUNT = ['中華', '青山', '海風'];

function addAccounts(core, names) {
    names.forEach((name) => addAccount(core, { name }));
}

function listNames(core) {
    return searchAccounts(core, { query: '', limit: 1000 }).map((account) => account.name);
}

test('sorts numbers by value, and letters regardless of case and accents', async () => {
    const core = await createTestVault();

    addAccounts(core, ['Zoo', 'bank 10', 'Énergie', 'Bank 2', 'apple']);

    expect(listNames(core)).toEqual(['apple', 'Bank 2', 'bank 10', 'Énergie', 'Zoo']);
});

test.each([
    ['zh-Hans', NAMES_BY_PINYIN],
    ['zh-Hant', NAMES_BY_STROKE_COUNT],
])('sorts again after a switch to %s', async (language, expectedNames) => {
    const core = await startTestVault();
    addAccounts(core, ['青山', '中華', '海風']);

    await savePreferences(core, { language });

    expect(listNames(core)).toEqual(expectedNames);
});

test('sorts again at start after the device language changed', async () => {
    const firstCore = await createTestVault();
    addAccounts(firstCore, NAMES_BY_STROKE_COUNT);
    const core = await openTestCore({ ...getRestartOptions(firstCore), languageTags: ['zh-CN'] });

    startServices(core);

    expect(listNames(core)).toEqual(NAMES_BY_PINYIN);
});

test('retries a sort whose write failed at the next resume', async () => {
    const core = await startTestVault();
    addAccounts(core, NAMES_BY_STROKE_COUNT);
    const run = jest.spyOn(core.db, 'run').mockImplementation(() => {
        throw new Error('database or disk is full');
    });
    core.locale.setLanguageTags(['zh-CN']);
    core.resumes.emit();
    run.mockRestore();

    core.resumes.emit();

    expect(listNames(core)).toEqual(NAMES_BY_PINYIN);
});

test.each([
    ['ascending', (names) => names],
    ['descending', (names) => names.toReversed()],
])('keeps the order when %s inserts exhaust the midpoints of one gap', async (_, orderNames) => {
    const core = await createTestVault();
    const names = Array.from({ length: 200 }, (_, index) => `Mail ${index}`);

    addAccounts(core, ['Airline', 'Bank', 'Zoo', ...orderNames(names)]);

    expect(listNames(core)).toEqual(['Airline', 'Bank', ...names, 'Zoo']);
});

test('inserts among 1,000 accounts with one write and a logarithmic number of reads', async () => {
    const core = await createTestVault();
    addAccounts(
        core,
        Array.from({ length: 1000 }, (_, index) => `Bank ${index}`),
    );
    const initialWriteCount = core.database.writeCount;

    const queries = recordQueries(core, (recordingCore) =>
        addAccount(recordingCore, { name: 'Bank 333' }),
    );

    expect(queries.length).toBeLessThan(20);
    expect(core.database.writeCount - initialWriteCount).toBe(1);
});

test('matches Intl.Collator over random inserts, renames and language changes', async () => {
    const emptyVault = await createTestVault();
    const saveStep = fc.record({
        id: fc.nat(25).map(String),
        name: fc.string({
            unit: fc.constantFrom(...'aAbéZ0129-_中青海銀银Яあ🔑'),
            minLength: 1,
            maxLength: 4,
        }),
    });
    const languageStep = fc.record({ language: fc.constantFrom(...LANGUAGES) });
    const stepLists = fc.array(fc.oneof({ arbitrary: saveStep, weight: 10 }, languageStep), {
        maxLength: 80,
        size: 'max',
    });

    const property = fc.asyncProperty(stepLists, async (steps) => {
        const core = await restartCore(emptyVault);
        startServices(core);
        let collator = new Intl.Collator('en', { numeric: true });
        for (const step of steps) {
            if (step.language) {
                collator = new Intl.Collator(step.language, { numeric: true });
                await savePreferences(core, step);
            } else {
                saveAccount(core, step);
            }
            const names = listNames(core);
            expect(names).toEqual(names.toSorted(collator.compare));
        }
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
});
