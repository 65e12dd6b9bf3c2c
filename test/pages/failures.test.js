import { screen } from '@testing-library/react-native';

import { openBank, openPinNote } from '../support/bank_vault';
import { corruptSecret } from '../support/records';
import { createScreenAdapters, mountApp } from '../support/render_app';
import { fillField, pressButton } from '../support/user_actions';

describe('a database that will not open', () => {
    test('says that a corrupt file was kept', async () => {
        await mountApp(
            await createScreenAdapters({ databaseBytes: Buffer.alloc(4096, 'corrupt') }),
        );
        expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
    });

    test('asks for an update when the file is newer than the app', async () => {
        const adapters = await createScreenAdapters();
        adapters.database.open().execute('PRAGMA user_version = 99');
        await mountApp(adapters);
        expect(screen.getByRole('heading', { name: 'Update Hushbell' })).toBeOnTheScreen();
    });

    test('uses the language chosen earlier', async () => {
        const adapters = await createScreenAdapters({
            databaseBytes: Buffer.alloc(4096, 'corrupt'),
        });
        await adapters.preferences.write({ language: 'zh-Hans', autoLockMin: 1 });
        await mountApp(adapters);
        expect(screen.getByRole('heading', { name: '无法打开保险库' })).toBeOnTheScreen();
    });

    test('starts on a retry once the cause is resolved', async () => {
        const adapters = await createScreenAdapters();
        jest.spyOn(adapters.database, 'open').mockImplementationOnce(() => {
            throw new Error('database is locked');
        });
        await mountApp(adapters);
        await pressButton('Try again');
        expect(screen.getByRole('button', { name: 'Create my vault' })).toBeOnTheScreen();
    });
});

describe('a secret that will not decrypt', () => {
    const corruptPin = (core) => corruptSecret(core, { kind: 'note', id: 'pin' });
    const corruptPassword = (core) => corruptSecret(core, { kind: 'account', id: 'bank' });

    test('shows an error instead of a revealed password', async () => {
        await openBank({ seed: corruptPassword });
        await pressButton('Show password for Bank');
        expect(screen.getByText('Can’t decrypt')).toBeOnTheScreen();
    });

    test('shows an error instead of copying', async () => {
        await openBank({ seed: corruptPassword });
        await pressButton('Copy password for Bank');
        expect(
            screen.getByText('This secret is damaged and can’t be decrypted.'),
        ).toBeOnTheScreen();
    });

    test('is not overwritten by a rename', async () => {
        await openPinNote({ seed: corruptPin });
        await fillField('Note name', 'Card PIN');
        await pressButton('Save');
        expect(screen.getByRole('button', { name: /^Card PIN/ })).toHaveTextContent(
            /Can’t decrypt/,
        );
    });

    test('can be replaced', async () => {
        await openPinNote({ seed: corruptPin });
        await pressButton('Replace');
        await fillField('Note content', 'Debit 9000');
        await pressButton('Save');
        expect(screen.getByText('Debit 9000')).toBeOnTheScreen();
    });
});

describe('a render error', () => {
    function ThrowingDatePicker() {
        throw new Error('DatePicker failed to render');
    }

    beforeEach(async () => {
        // React logs each error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementation(() => {});
        await openPinNote({ DatePicker: ThrowingDatePicker });
        await fillField('Note content', 'Half typed');
        await pressButton('Set time');
    });

    afterEach(() => console.error.mockRestore());

    test('shows the failure screen', () => {
        expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    });

    test('keeps the open editor as a draft', async () => {
        await pressButton('Try again');
        await pressButton('Continue');
        expect(screen.getByLabelText('Note content')).toHaveDisplayValue('Half typed');
    });
});
