import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../core/reminders/durations';
import { openBank } from '../support/bank_vault';
import { addAccount, addGroup, addNote, addReminder } from '../support/records';
import { renderApp } from '../support/render_app';
import { listTexts } from '../support/screen_queries';
import { chooseMenuItem, pressButton } from '../support/user_actions';

describe('the account list', () => {
    test('sorts accounts under their groups, with Ungrouped last', async () => {
        await renderApp({
            seed(core) {
                const groupId = addGroup(core, 'Work');
                addAccount(core, { name: 'Site 1' });
                addAccount(core, { name: 'Site 10', groupId });
                addAccount(core, { name: 'Site 2', groupId });
            },
        });
        expect(listTexts(/^(Site|Work|Ungrouped)/)).toEqual([
            'Work',
            'Site 2',
            'Site 10',
            'Ungrouped',
            'Site 1',
        ]);
    });

    test('shows the note count and the next reminder of an account', async () => {
        await renderApp({ seed: (core) => addReminder(core, { dueInMs: 45 * MINUTE_MS }) });
        expect(screen.getByRole('button', { name: /^Bank/ })).toHaveTextContent(/1 note.*45m/);
    });

    test('renders only the visible rows of a long list', async () => {
        await renderApp({ seed: (core) => Array.from({ length: 300 }, () => addAccount(core)) });
        expect(screen.getAllByText('Bank').length).toBeLessThan(40);
    });
});

describe('a note card', () => {
    const birthday = {
        name: 'Birthday',
        noteTime: Date.parse('1960-02-29T09:00:00Z'),
        repeat: 'yearly',
        accountIds: ['bank'],
    };

    beforeEach(() => openBank({ seed: (core) => addNote(core, birthday) }));

    test('shows the note time', () => {
        expect(screen.getByRole('button', { name: /^Birthday/ })).toHaveTextContent(
            /Feb 29, 1960,\s*9:00 AM/,
        );
    });

    test('shows a labelled repeat icon', () => {
        expect(screen.getByLabelText('Yearly')).toBeOnTheScreen();
    });
});

describe('deleting an account', () => {
    test('asks to unlock first', async () => {
        await openBank({ isUnlocked: false });
        await chooseMenuItem('Bank', 'Delete account');
        expect(screen.getByText('to delete Bank')).toBeOnTheScreen();
    });

    test('names only the notes that no other account has', async () => {
        await openBank({
            seed(core) {
                addNote(core, { name: 'Security answers', accountIds: ['bank'] });
                addNote(core, {
                    name: 'Shared',
                    accountIds: ['bank', addAccount(core, { name: 'Shop' })],
                });
            },
        });
        await chooseMenuItem('Bank', 'Delete account');
        expect(
            screen.getByText(/^Also deletes 2 notes: PIN, Security answers\./),
        ).toBeOnTheScreen();
    });

    test('returns to the list once confirmed', async () => {
        await openBank();
        await chooseMenuItem('Bank', 'Delete account');
        await pressButton('Delete');
        expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
    });

    test('stays on the account when the write fails', async () => {
        const core = await openBank();
        await chooseMenuItem('Bank', 'Delete account');
        core.database.failWrite(1);
        await pressButton('Delete');
        expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
        expect(screen.getByRole('heading', { name: 'Bank' })).toBeOnTheScreen();
    });
});
