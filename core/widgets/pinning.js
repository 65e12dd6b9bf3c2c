import { TOPICS, tryCommitWrite } from '../database/commit_write';
import { MINUTE_MS } from '../reminders/durations';
import { deleteSettingRow, getSetting } from '../settings/setting_rows';
import { saveSetting } from '../settings/settings';
import { bindWidget, listSlots, writeBindingRow } from './bindings';

export const PIN_TIMEOUT_MINUTES = 5;

/** Replaces the slot's note, if it has one. */
export function pinToSlot(core, { slotId, noteId }) {
    bindWidget(core, { widgetId: slotId, noteId });
    return { status: 'pinned', slotId };
}

function pinToFreeSlot(core, noteId) {
    const slots = listSlots(core);
    const slot = slots.find(({ note }) => note?.id === noteId) ?? slots.find(({ note }) => !note);
    return slot ? pinToSlot(core, { slotId: slot.id, noteId }) : { status: 'slotsFull' };
}

// The launcher reports neither the owner's answer nor the new id, so `resolvePendingPin` finds it.
async function requestLauncherPin(core, noteId) {
    saveSetting(core, 'pendingWidgetPin', {
        noteId,
        knownWidgetIds: await core.widgets.listBindableIds(),
        expiresAt: core.clock.getNow() + PIN_TIMEOUT_MINUTES * MINUTE_MS,
    });
    return { status: (await core.widgets.requestPin()) ? 'requested' : 'unsupported' };
}

/**
 * "Add to home screen". Resolves to `{ status }`: `requested` or `unsupported` on Android, and
 * `pinned` (with `slotId`) or `slotsFull` on iOS.
 */
export async function pinReminder(core, noteId) {
    return core.widgets.platform === 'ios'
        ? pinToFreeSlot(core, noteId)
        : requestLauncherPin(core, noteId);
}

/** Binds the first widget added since the last pin request, unless that request has expired. */
export async function resolvePendingPin(core) {
    const pin = getSetting(core, 'pendingWidgetPin');
    if (!pin || pin.expiresAt <= core.clock.getNow()) {
        return;
    }
    const widgetIds = await core.widgets.listBindableIds();
    const widgetId = widgetIds.find((id) => !pin.knownWidgetIds.includes(id));
    if (widgetId) {
        tryCommitWrite(core, [TOPICS.widgets], () => {
            writeBindingRow(core, { widgetId, noteId: pin.noteId });
            deleteSettingRow(core, 'pendingWidgetPin');
        });
    }
}
