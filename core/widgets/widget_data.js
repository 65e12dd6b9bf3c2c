import { countOpenTodos } from '../todos/todos';
import { hasVault } from '../vault/vault';
import { getBoundNotes, WIDGET_NOTE_COLUMNS } from './bindings';
import { TIMELINE_CAPACITY } from './reminder_timeline';

/** The soonest upcoming notes or, if there are none, the one that came due last. */
function listNextNotes(core, now) {
    const upcomingNotes = core.db.getAll(
        `SELECT ${WIDGET_NOTE_COLUMNS} FROM Note WHERE nextRemindAt > ?
         ORDER BY nextRemindAt LIMIT ?`,
        [now, TIMELINE_CAPACITY + 1],
    );
    if (upcomingNotes.length > 0) {
        return upcomingNotes;
    }
    return core.db.getAll(
        `SELECT ${WIDGET_NOTE_COLUMNS} FROM Note WHERE nextRemindAt <= ?
         ORDER BY nextRemindAt DESC LIMIT 1`,
        [now],
    );
}

/** All that reaches the widgets of either platform: names, times and a count. Needs no key. */
export function readWidgetData(core) {
    const now = core.clock.getNow();
    return {
        status: hasVault(core) ? 'ready' : 'notSetUp',
        now,
        locale: core.localeStore.getState(),
        openTodoCount: countOpenTodos(core),
        nextNotes: listNextNotes(core, now),
        boundNotes: getBoundNotes(core),
    };
}
