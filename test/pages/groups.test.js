import { screen } from '@testing-library/react-native';

import { addAccount, addGroup } from '../support/records';
import { renderApp } from '../support/render_app';
import { listTexts } from '../support/screen_queries';
import { fillField, pressButton } from '../support/user_actions';

function seedWorkGroup(core) {
    const groupId = addGroup(core, 'Work');
    addAccount(core, { name: 'Payroll', groupId });
    addAccount(core, { name: 'Intranet', groupId });
}

async function submitGroupName(name) {
    await fillField('Group name', name);
    await pressButton('Save');
}

async function openGroups(seed) {
    await renderApp({ seed });
    await pressButton('Manage groups');
}

test('adds a group from the empty state', async () => {
    await openGroups();
    await pressButton('Add group');
    await submitGroupName('Finance');
    expect(screen.getByText('Finance')).toBeOnTheScreen();
});

test('shows a renamed group on Accounts', async () => {
    await openGroups(seedWorkGroup);
    await pressButton('Rename Work');
    await submitGroupName('Office');
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Office' })).toBeOnTheScreen();
});

test('rejects a name that differs from another only in case', async () => {
    await openGroups(seedWorkGroup);
    await pressButton('Add group');
    await submitGroupName('WORK');
    expect(screen.getByRole('alert')).toHaveTextContent(/already has this name/);
});

test('lists the accounts of a deleted group under Ungrouped', async () => {
    await openGroups(seedWorkGroup);
    await pressButton('Delete Work');
    await pressButton('Delete');
    await pressButton('Back');
    expect(listTexts(/^(Work|Ungrouped|Intranet|Payroll)$/)).toEqual([
        'Ungrouped',
        'Intranet',
        'Payroll',
    ]);
});

test('selects a group created inside the account editor', async () => {
    await renderApp();
    await pressButton('Add account');
    await pressButton('New group');
    await submitGroupName('Clients');
    expect(screen.getByRole('radio', { name: 'Clients' })).toBeChecked();
});

test('finds a group beyond the first chips by searching', async () => {
    await renderApp({
        seed: (core) => Array.from({ length: 30 }, (_, index) => addGroup(core, `Team ${index}`)),
    });
    await pressButton('Add account');
    await pressButton('All groups');
    await fillField('Search groups', '29');
    await pressButton(/Team 29/);
    expect(screen.getByRole('radio', { name: 'Team 29' })).toBeChecked();
});
