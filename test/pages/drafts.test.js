import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../core/reminders/durations';
import { openBank, openBankEditor, openPinNote } from '../support/bank_vault';
import { restartApp } from '../support/render_app';
import {
    advanceClock,
    fillField,
    pressButton,
    setAppState,
    submitUnlockSheet,
    suspendAndResume,
} from '../support/user_actions';

const TYPED_SECRET = 'unsaved-Secret-91';

async function killInBackground(core) {
    await setAppState(core, 'background');
    await advanceClock(core, 6 * MINUTE_MS);
    return restartApp(core);
}

async function typePasswordAndKill() {
    const core = await openBankEditor();
    await fillField('Password (optional)', TYPED_SECRET);
    return killInBackground(core);
}

async function unlockThrough(buttonName) {
    await pressButton(buttonName);
    await submitUnlockSheet();
}

describe('a lock during an edit', () => {
    async function typeContent() {
        const core = await openPinNote();
        await fillField('Note content', TYPED_SECRET);
        return core;
    }

    test('removes the typed secret from the screen', async () => {
        await suspendAndResume(await typeContent(), MINUTE_MS);
        expect(
            screen.queryByDisplayValue(TYPED_SECRET, { includeHiddenElements: true }),
        ).toBeNull();
        expect(screen.getByText('Your changes are safe')).toBeOnTheScreen();
    });

    test('returns the typed secret after unlocking', async () => {
        await suspendAndResume(await typeContent(), MINUTE_MS);
        await unlockThrough('Unlock');
        expect(screen.getByLabelText('Note content')).toHaveDisplayValue(TYPED_SECRET);
    });

    test('returns the typed secret when the draft could not be written', async () => {
        const core = await typeContent();
        core.database.failWrite(1);
        await suspendAndResume(core, MINUTE_MS);
        await unlockThrough('Unlock');
        expect(screen.getByLabelText('Note content')).toHaveDisplayValue(TYPED_SECRET);
    });

    test('keeps edits from before and after an earlier draft', async () => {
        const core = await typeContent();
        await suspendAndResume(core, 1000);
        await fillField('Note name', 'Card PIN');
        await suspendAndResume(core, MINUTE_MS);
        await unlockThrough('Unlock');
        await pressButton('Save');
        expect(screen.getByRole('button', { name: /^Card PIN/ })).toHaveTextContent(
            `Card PIN${TYPED_SECRET}`,
        );
    });
});

describe('a process killed during an edit', () => {
    test('offers to continue the draft', async () => {
        await typePasswordAndKill();
        await unlockThrough('Continue');
        expect(screen.getByLabelText('Password (optional)')).toHaveDisplayValue(TYPED_SECRET);
    });

    test('leaves no plaintext in the database', async () => {
        const core = await typePasswordAndKill();
        expect(screen.getByText('“Bank” has unsaved changes.')).toBeOnTheScreen();
        expect(Buffer.from(core.database.exportBytes()).includes(TYPED_SECRET)).toBe(false);
    });

    test('removes the banner once the draft is discarded', async () => {
        await typePasswordAndKill();
        await unlockThrough('Continue');
        await pressButton('Back');
        await pressButton('Discard');
        expect(screen.getByRole('heading', { name: 'Accounts' })).toBeOnTheScreen();
        expect(screen.queryByText(/unsaved/)).toBeNull();
    });

    test('restores a new note with its account', async () => {
        const core = await openBank();
        await pressButton('Add note');
        await fillField('Note content', TYPED_SECRET);
        await killInBackground(core);
        await unlockThrough('Continue');
        expect(screen.getByLabelText('Note content')).toHaveDisplayValue(TYPED_SECRET);
        expect(screen.getByRole('button', { name: 'Unlink Bank' })).toBeOnTheScreen();
    });

    test('stores no draft of an unchanged form', async () => {
        await killInBackground(await openBankEditor());
        expect(screen.queryByText(/unsaved/)).toBeNull();
    });
});
