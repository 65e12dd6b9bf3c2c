import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../core/reminders/durations';
import { bindWidget } from '../../core/widgets/bindings';
import { SLOT_IDS, WIDGET_NAMES } from '../../core/widgets/widget_ids';
import { addNote, addReminder } from '../support/records';
import { renderApp } from '../support/render_app';
import { listTexts } from '../support/screen_queries';
import {
    chooseMenuItem,
    fillField,
    openTab,
    pressButton,
    pressByRole,
} from '../support/user_actions';

function getSlotTitle(core, slotId) {
    return core.widgets.widgetKit.getCurrentEntry(WIDGET_NAMES.reminder).props.cards[slotId].title;
}

function addPinnedReminder(core, widgetId) {
    bindWidget(core, { widgetId, noteId: addReminder(core, { name: 'Visa', dueInMs: DAY_MS }) });
}

function seedNotes(core) {
    addReminder(core, { name: 'Visa', dueInMs: DAY_MS });
    addReminder(core, { name: 'Rent', dueInMs: HOUR_MS });
    addNote(core, { name: 'PIN' });
}

function launchFromLink(url, seed = seedNotes) {
    return renderApp({
        isUnlocked: false,
        seed(core) {
            seed(core);
            core.links.setInitialUrl(url);
        },
    });
}

async function pinRent(usedSlotIds) {
    const core = await renderApp({
        seed(seedCore) {
            usedSlotIds.forEach((slotId) => addPinnedReminder(seedCore, slotId));
            addReminder(seedCore, { name: 'Rent', dueInMs: HOUR_MS });
        },
    });
    await openTab('Reminders');
    await chooseMenuItem('Rent', /Add to home screen/);
    return core;
}

async function openWidgetHelp() {
    const core = await renderApp({ seed: (seedCore) => addPinnedReminder(seedCore, 'slot1') });
    await openTab('Settings');
    await pressButton(/Widget help/);
    return core;
}

describe('Add to home screen', () => {
    test('fills the first free slot and names it in the steps', async () => {
        const core = await pinRent(['slot1']);
        expect(screen.getByText(/Edit Widget and choose Pinned 2/)).toBeOnTheScreen();
        expect(getSlotTitle(core, 'slot2')).toBe('Rent');
    });

    test('keeps the slot of a reminder that is already pinned', async () => {
        await pinRent([]);
        await pressButton('Done');
        await chooseMenuItem('Rent', /Add to home screen/);
        expect(screen.getByText('“Rent” is saved as Pinned 1.')).toBeOnTheScreen();
    });

    test('asks which slot to replace when all are in use', async () => {
        const core = await pinRent(SLOT_IDS);
        await pressByRole('menuitem', /Pinned 3/);
        expect(SLOT_IDS.map((slotId) => getSlotTitle(core, slotId))).toEqual([
            'Visa',
            'Visa',
            'Rent',
            'Visa',
        ]);
    });
});

describe('chooser', () => {
    test('lists only reminders, soonest first, from a locked cold start', async () => {
        await launchFromLink('hushbell://widgets/slot1');
        expect(listTexts(/^(Rent|Visa|PIN)$/)).toEqual(['Rent', 'Visa']);
    });

    test('searches by name', async () => {
        await launchFromLink('hushbell://widgets/slot1');
        await fillField('Search reminders', 'VI');
        expect(listTexts(/^(Rent|Visa|PIN)$/)).toEqual(['Visa']);
    });

    test('binds the chosen reminder', async () => {
        const core = await launchFromLink('hushbell://widgets/slot2');
        await pressButton(/Visa/);
        expect(getSlotTitle(core, 'slot2')).toBe('Visa');
    });

    test('stays open when the binding cannot be saved', async () => {
        const core = await launchFromLink('hushbell://widgets/slot1');
        core.database.failWrite(1);
        await pressButton(/Visa/);
        expect(screen.getByRole('heading', { name: 'Choose a reminder' })).toBeOnTheScreen();
    });

    test('explains how to create a reminder when there is none', async () => {
        await launchFromLink('hushbell://widgets/slot1', addNote);
        expect(screen.getByText(/turn on Remind, then choose it here/)).toBeOnTheScreen();
    });

    test.each(['slot9', 'next', '__proto__', '%00'])(
        'offers nothing for widget id %s',
        async (widgetId) => {
            await launchFromLink(`hushbell://widgets/${widgetId}`);
            expect(screen.getByText('Widget not found')).toBeOnTheScreen();
        },
    );

    test.each(['hushbell://widgets', 'hushbell://widgets/%E0%A4%A'])(
        'does not open for %s',
        async (url) => {
            await launchFromLink(url);
            expect(screen.getByRole('tab', { name: 'Accounts' })).toBeSelected();
        },
    );
});

describe('Widget help', () => {
    test('shows a picture and the iOS steps', async () => {
        await openWidgetHelp();
        expect(screen.getByRole('img', { name: /A Reminder widget/ })).toBeOnTheScreen();
        expect(screen.getByText(/tap Edit and Add Widget/)).toBeOnTheScreen();
    });

    test('unpins a reminder', async () => {
        const core = await openWidgetHelp();
        await pressButton('Unpin Visa');
        expect(getSlotTitle(core, 'slot1')).toBe('Choose a reminder');
    });

    test('pins it again on Undo', async () => {
        const core = await openWidgetHelp();
        await pressButton('Unpin Visa');
        await pressButton('Undo');
        expect(getSlotTitle(core, 'slot1')).toBe('Visa');
    });
});

test('opens Todo from a tap on the counter that starts the app', async () => {
    await launchFromLink('hushbell://todos');
    expect(screen.getByRole('tab', { name: 'Todo' })).toBeSelected();
});
