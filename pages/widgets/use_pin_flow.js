import { useState } from 'react';

import { pinReminder, pinToSlot } from '../../core/widgets/pinning';
import { useCore } from '../../state/core_context';
import { useRunCommand } from '../../state/use_action';
import { PinStepsSheet } from './pin_steps_sheet';
import { ReplaceSlotSheet } from './replace_slot_sheet';

/** "Add to home screen": call `startPin(note)`, and render `pinSheet`. */
export function usePinFlow() {
    const core = useCore();
    const runCommand = useRunCommand();
    const [{ note, status, slotId }, setPin] = useState({});
    const closeSheet = () => setPin({});

    function startPin(selectedNote) {
        runCommand(async () => {
            setPin({ note: selectedNote, ...(await pinReminder(core, selectedNote.id)) });
        });
    }

    function replaceSlot(selectedSlotId) {
        runCommand(() => {
            setPin({ note, ...pinToSlot(core, { slotId: selectedSlotId, noteId: note.id }) });
        });
    }

    function renderSheet() {
        if (status === 'slotsFull') {
            return <ReplaceSlotSheet note={note} onSelect={replaceSlot} onDismiss={closeSheet} />;
        }
        if (status === 'pinned' || status === 'unsupported') {
            return <PinStepsSheet note={note} slotId={slotId} onDismiss={closeSheet} />;
        }
        return null;
    }

    return { startPin, pinSheet: renderSheet() };
}
