import dayjs from 'dayjs';

import { saveAccount } from '../core/accounts/accounts';
import { saveGroup } from '../core/accounts/groups';
import { saveNote } from '../core/notes/notes';
import { addTodo, setTodoDone } from '../core/todos/todos';
import { createVault } from '../core/vault/vault';
import sample from './sample_vault.json';
import { SAMPLE_MASTER_PASSWORD } from './test_logins';

/** `due` is `{ inMinutes }`, or `{ inDays, hour }` in the local zone. */
function getNoteTime(now, due) {
    const time =
        'inMinutes' in due
            ? dayjs(now).add(due.inMinutes, 'minute').startOf('minute')
            : dayjs(now).add(due.inDays, 'day').hour(due.hour).startOf('hour');
    return time.valueOf();
}

export async function createSampleVault(core) {
    const password = SAMPLE_MASTER_PASSWORD;
    await createVault(core, { password, confirmation: password });
    sample.groups.forEach((group) => saveGroup(core, group));
    sample.accounts.forEach((account) => saveAccount(core, account));

    // An account lists its newest note first.
    for (const { due, ...note } of [...sample.notes].reverse()) {
        const noteTime = due ? getNoteTime(core.clock.getNow(), due) : null;
        saveNote(core, {
            ...note,
            id: core.crypto.createUuid(),
            noteTime,
            remind: noteTime !== null,
        });
    }

    // A new todo is added first.
    for (const { text, done } of [...sample.todos].reverse()) {
        const id = core.crypto.createUuid();
        addTodo(core, { id, text });
        setTodoDone(core, id, done);
    }
}
