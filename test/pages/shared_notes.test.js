import { screen } from '@testing-library/react-native';

import { linkNote } from '../../core/notes/note_links';
import { openBank, openPinNote } from '../support/bank_vault';
import { addAccount } from '../support/records';
import { chooseMenuItem, fillField, pressButton, pressByRole } from '../support/user_actions';

function seedShop(core) {
    addAccount(core, { id: 'shop', name: 'Shop' });
}

function seedSharedPin(core) {
    seedShop(core);
    linkNote(core, { accountId: 'shop', noteId: 'pin' });
}

async function switchToShop() {
    await pressButton('Back');
    await pressButton(/^Shop/);
}

test('links an existing note from an account', async () => {
    await openBank({ seed: seedShop });
    await switchToShop();
    await pressButton('Link a note');
    await pressButton(/^PIN/);
    expect(screen.getByText('Debit 4821')).toBeOnTheScreen();
});

test('links another account from the note editor', async () => {
    await openPinNote({ seed: seedShop });
    await pressButton('Link account');
    await pressByRole('checkbox', 'Shop');
    await pressButton('Done');
    await pressButton('Save');
    expect(screen.getByLabelText('2 accounts')).toBeOnTheScreen();
});

test('shows a new name under every linked account', async () => {
    await openPinNote({ seed: seedSharedPin });
    await fillField('Note name', 'Card PIN');
    await pressButton('Save');
    await switchToShop();
    expect(screen.getByText('Card PIN')).toBeOnTheScreen();
});

describe('unlinking a shared note', () => {
    beforeEach(async () => {
        await openBank({ seed: seedSharedPin });
        await chooseMenuItem('PIN', /^Unlink/);
    });

    test('removes it from this account', () => {
        expect(screen.getByText('No notes yet')).toBeOnTheScreen();
    });

    test('keeps it in the other account', async () => {
        await switchToShop();
        expect(screen.getByText('PIN')).toBeOnTheScreen();
    });

    test('can be undone', async () => {
        await pressButton('Undo');
        expect(screen.getByText('PIN')).toBeOnTheScreen();
    });
});

test('offers only deletion for a note with one account', async () => {
    await openBank();
    await pressButton('More actions for PIN');
    expect(screen.getByRole('menuitem')).toHaveTextContent(/Delete note/);
});

test('says that deleting a shared note affects every account', async () => {
    await openBank({ seed: seedSharedPin });
    await chooseMenuItem('PIN', 'Delete note');
    expect(screen.getByText(/deleted from all 2 accounts/)).toBeOnTheScreen();
});
