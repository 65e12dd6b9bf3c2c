import { screen } from '@testing-library/react-native';

import { getNotificationId } from '../../core/reminders/notification_id';
import { createLinkAction } from '../../navigation/linking';
import { openBank, seedBank } from '../support/bank_vault';
import { actAndFlush, renderApp } from '../support/render_app';
import { fillField, pressButton } from '../support/user_actions';

function tapNotification(core, noteId) {
    core.scheduler.tapNotification(getNotificationId(noteId, core.clock.getNow()));
}

test('opens a note, with its content locked, from a tap that starts the app', async () => {
    await renderApp({
        isUnlocked: false,
        seed(core) {
            seedBank(core);
            tapNotification(core, 'pin');
        },
    });
    expect(screen.getByLabelText('Note name')).toHaveDisplayValue('PIN');
    expect(screen.getByText('Content is locked')).toBeOnTheScreen();
});

test('explains a tap on the notification of a deleted note', async () => {
    const core = await renderApp();
    await actAndFlush(() => tapNotification(core, 'deleted'));
    expect(screen.getByText('This note no longer exists')).toBeOnTheScreen();
});

test('opens Reminders from the renewal notice', async () => {
    const core = await openBank();
    await actAndFlush(() => tapNotification(core, null));
    expect(screen.getByRole('tab', { name: 'Reminders' })).toBeSelected();
});

test('keeps an open editor under the tapped note', async () => {
    const core = await openBank();
    await pressButton('Add note');
    await fillField('Note content', 'Half typed');
    await actAndFlush(() => tapNotification(core, 'pin'));
    await pressButton('Back');
    expect(screen.getByLabelText('Note content')).toHaveDisplayValue('Half typed');
});

test('takes no route params from the query of a link', () => {
    const action = createLinkAction('hushbell://notes/pin?accountId=bank');
    expect(action.payload.params).toEqual({ noteId: 'pin' });
});

test.each([
    'hushbell://',
    'hushbell://notes',
    'hushbell://AccountEdit',
    'hushbell://notes/%E0%A4%A',
    'https://notes/pin',
])('stays on Accounts for the link %s', async (url) => {
    const core = await renderApp({ seed: seedBank });
    await actAndFlush(() => core.links.open(url));
    expect(screen.getByRole('tab', { name: 'Accounts' })).toBeSelected();
});
