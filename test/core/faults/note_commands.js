import fc from 'fast-check';

import { linkNote, unlinkNote } from '../../../core/notes/note_links';
import { deleteNote, EMPTY_SCHEDULE, saveNote } from '../../../core/notes/notes';
import { REPEATS } from '../../../core/reminders/recurrence';
import { setNoteRemind } from '../../../core/reminders/reminders';
import { bindWidget } from '../../../core/widgets/bindings';
import { accountIds, instants, names, noteIds, secrets, timeZones } from './arbitraries';
import { deleteModelNote } from './model';

const schedules = fc.record({
    noteTime: instants,
    timeZone: fc.option(timeZones),
    remind: fc.constantFrom(true, true, false),
    repeat: fc.oneof(fc.constant('none'), fc.constantFrom(...REPEATS)),
});

function selectExistingAccountIds(vault, ids) {
    return Object.keys(vault.accounts)
        .filter((id) => ids.includes(id))
        .sort();
}

export const NOTE_COMMANDS = {
    saveNote: {
        weight: 14,
        input: {
            id: noteIds,
            name: names,
            content: fc.oneof(fc.constant(undefined), secrets),
            accountIds: fc.array(accountIds, { minLength: 1, maxLength: 3 }),
            schedule: fc.option(schedules, { nil: EMPTY_SCHEDULE }),
        },
        run: ({ core }, { schedule, ...note }) => saveNote(core, { ...note, ...schedule }),
        getError({ vault, drafts, isUnlocked }, note) {
            if (selectExistingAccountIds(vault, note.accountIds).length === 0) {
                return 'invalidInput';
            }
            const needsKey = note.content !== undefined || note.id in drafts;
            return needsKey && !isUnlocked ? 'locked' : null;
        },
        apply({ vault, drafts, timeZone }, { schedule, ...note }) {
            delete drafts[note.id];
            vault.notes[note.id] = {
                ...note,
                ...schedule,
                timeZone: schedule.noteTime === null ? null : (schedule.timeZone ?? timeZone),
                content: note.content ?? vault.notes[note.id]?.content ?? '',
                accountIds: selectExistingAccountIds(vault, note.accountIds),
            };
        },
    },

    deleteNote: {
        weight: 2,
        input: { id: noteIds },
        run: ({ core }, { id }) => deleteNote(core, id),
        getError: ({ isUnlocked }) => (isUnlocked ? null : 'locked'),
        apply: (model, { id }) => deleteModelNote(model, id),
    },

    linkNote: {
        weight: 3,
        input: { accountId: accountIds, noteId: noteIds },
        run: ({ core }, link) => linkNote(core, link),
        getError: ({ vault }, { accountId, noteId }) =>
            accountId in vault.accounts && noteId in vault.notes ? null : 'notFound',
        apply({ vault }, { accountId, noteId }) {
            const note = vault.notes[noteId];
            note.accountIds = selectExistingAccountIds(vault, [...note.accountIds, accountId]);
        },
    },

    unlinkNote: {
        weight: 4,
        input: { accountId: accountIds, noteId: noteIds },
        canRun: ({ vault }, { noteId }) => noteId in vault.notes,
        run: ({ core }, link) => unlinkNote(core, link),
        getError: ({ vault }, { accountId, noteId }) =>
            vault.notes[noteId].accountIds.every((id) => id === accountId) ? 'lastLink' : null,
        apply({ vault }, { accountId, noteId }) {
            const note = vault.notes[noteId];
            note.accountIds = note.accountIds.filter((id) => id !== accountId);
        },
    },

    setNoteRemind: {
        weight: 3,
        input: { id: noteIds, remind: fc.boolean() },
        run: ({ core }, { id, remind }) => setNoteRemind(core, id, remind),
        getError: ({ vault }, { id }) => (vault.notes[id]?.noteTime ? null : 'notFound'),
        apply({ vault }, { id, remind }) {
            vault.notes[id].remind = remind;
        },
    },

    bindWidget: {
        weight: 3,
        input: { noteId: noteIds },
        canRun: ({ vault }, { noteId }) => noteId in vault.notes,
        run: ({ core, homeScreen }, { noteId }) =>
            bindWidget(core, { widgetId: homeScreen.reminderWidgetId, noteId }),
        apply(model, { noteId }) {
            model.widgetNoteId = noteId;
        },
    },
};
