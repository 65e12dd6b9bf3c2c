import { fireEvent, screen } from '@testing-library/react-native';

import { openBank, openPinNote } from '../support/bank_vault';
import { addNote } from '../support/records';
import { actAndFlush } from '../support/render_app';
import {
    advanceClock,
    chooseMenuItem,
    fillField,
    openTab,
    pressButton,
    pressByRole,
    submitUnlockSheet,
} from '../support/user_actions';

async function setReminder(isoTime) {
    await pressButton('Set time');
    await actAndFlush(() =>
        fireEvent(screen.getByLabelText('date picker'), 'change', Date.parse(isoTime)),
    );
    await pressButton('Next');
    await pressButton('Done');
    await pressByRole('switch', 'Remind');
}

async function saveAndOpenReminders() {
    await pressButton('Save');
    await pressButton('Back');
    await openTab('Reminders');
}

describe('a note that reminds in two hours', () => {
    async function addCallNote() {
        const core = await openBank({ now: Date.parse('2027-01-08T09:41Z') });
        await pressButton('Add note');
        await fillField('Note name', 'Call the branch');
        await setReminder('2027-01-08T11:41Z');
        await saveAndOpenReminders();
        return core;
    }

    test('counts down from 2h 0m', async () => {
        await addCallNote();
        expect(screen.getByRole('button', { name: /Up next/ })).toHaveTextContent(
            /2h 0m.*Call the branch/,
        );
    });

    test('notifies at that time with its name', async () => {
        const core = await addCallNote();
        await advanceClock(core, 7_200_000);
        expect(core.scheduler.delivered).toMatchObject([
            { title: 'Call the branch', fireAt: Date.parse('2027-01-08T11:41Z') },
        ]);
    });
});

test('reminds of a yearly 29 February on the next 28 February', async () => {
    await openPinNote({ now: Date.parse('2024-03-01T08:00Z') });
    await setReminder('2024-02-29T09:00Z');
    await pressByRole('radio', 'Yearly');
    await saveAndOpenReminders();
    expect(screen.getByText('Bank · Feb 28, 2025, 9:00 AM · Yearly')).toBeOnTheScreen();
});

test('previews the next three occurrences of a repeat', async () => {
    await openPinNote();
    await setReminder('2027-01-31T09:00Z');
    await pressByRole('radio', 'Monthly');
    expect(screen.getByText('Next: Jan 31, then Feb 28 and Mar 31')).toBeOnTheScreen();
});

test('warns about a past reminder before saving', async () => {
    await openPinNote();
    await setReminder('2027-01-07T09:00Z');
    expect(screen.getByRole('alert')).toHaveTextContent(/This time has passed/);
});

test('shows an error when Remind is turned on without a time', async () => {
    await openPinNote();
    await pressByRole('switch', 'Remind');
    expect(screen.getByRole('alert')).toHaveTextContent('Set a note time to remind or repeat.');
});

test('turns Remind off when the time is cleared', async () => {
    await openPinNote();
    await setReminder('2027-01-31T09:00Z');
    await pressButton('Clear time');
    expect(screen.getByRole('switch', { name: 'Remind' })).not.toBeChecked();
});

test('asks for notification permission when Remind is turned on', async () => {
    const core = await openPinNote({ permission: 'undetermined' });
    await pressByRole('switch', 'Remind');
    expect(await core.scheduler.permission()).toBe('granted');
});

test('names the zone of a time that was set elsewhere', async () => {
    const flight = {
        name: 'Flight',
        noteTime: Date.parse('2027-03-01T07:00+08:00'),
        timeZone: 'Asia/Taipei',
    };
    await openBank({ seed: (core) => addNote(core, { ...flight, accountIds: ['bank'] }) });
    await pressButton(/^Flight/);
    expect(screen.getByText(/^Set for 7:00 AM in Asia\/Taipei/)).toBeOnTheScreen();
});

test('rejects content of 10,001 characters without truncating it', async () => {
    await openPinNote();
    await fillField('Note content', '字'.repeat(10_001));
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
        'Shorten this to 10,000 characters or fewer.',
    );
    expect(screen.getByText('10,001 / 10,000')).toBeOnTheScreen();
});

test('requires one linked account', async () => {
    await openPinNote();
    await pressButton('Unlink Bank');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Link at least one account.');
});

test('keeps the content of a note renamed while locked', async () => {
    await openPinNote({ isUnlocked: false });
    await fillField('Note name', 'Card PIN');
    await pressButton('Save');
    await pressButton('Unlock vault');
    await submitUnlockSheet();
    expect(screen.getByRole('button', { name: /^Card PIN/ })).toHaveTextContent(/Debit 4821/);
});

test('deletes an edited note without asking to save it', async () => {
    await openPinNote();
    await fillField('Note name', 'Card PIN');
    await chooseMenuItem('PIN', 'Delete note');
    await pressButton('Delete');
    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});
