import { screen } from '@testing-library/react-native';

import { seedBank } from '../support/bank_vault';
import { addAccount, addNote, corruptSecret } from '../support/records';
import { renderApp } from '../support/render_app';
import { listTexts } from '../support/screen_queries';
import { fillField, pressButton, submitUnlockSheet } from '../support/user_actions';

async function searchVault(query, options) {
    await renderApp({ seed: seedBank, ...options });
    await fillField('Search accounts and notes', query);
}

test('matches one Chinese character', async () => {
    await searchVault('銀', {
        seed: (core) => ['青山銀行', '海風電信'].forEach((name) => addAccount(core, { name })),
    });
    expect(listTexts(/青山銀行|海風電信/)).toEqual(['青山銀行']);
});

test('opens a note found by name', async () => {
    await searchVault('pi');
    await pressButton(/^PIN/);
    expect(screen.getByLabelText('Note name')).toHaveDisplayValue('PIN');
});

test('does not match note content until asked', async () => {
    await searchVault('4821');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
});

describe('searching inside notes', () => {
    test('unlocks, then lists the matching note', async () => {
        await searchVault('debit', { isUnlocked: false });
        await pressButton('Search inside notes');
        await submitUnlockSheet();
        expect(await screen.findByRole('button', { name: /^PIN/ })).toBeOnTheScreen();
    });

    test('continues through every batch', async () => {
        await searchVault('debit', {
            seed: (core) => Array.from({ length: 450 }, () => addNote(core, { content: 'Debit' })),
        });
        await pressButton('Search inside notes');
        expect(await screen.findByText('Found inside 450 notes')).toBeOnTheScreen();
    });

    test('drops its results on lock', async () => {
        await searchVault('debit');
        await pressButton('Search inside notes');
        await pressButton('Lock vault');
        expect(screen.getByText('No matches')).toBeOnTheScreen();
    });

    test('reports a note that it could not decrypt', async () => {
        await searchVault('debit', {
            seed: (core) =>
                corruptSecret(core, { kind: 'note', id: addNote(core, { content: 'Debit' }) }),
        });
        await pressButton('Search inside notes');
        expect(await screen.findByText('1 note can’t be decrypted')).toBeOnTheScreen();
    });
});
