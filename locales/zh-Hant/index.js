import accounts from './accounts.json';
import backup from './backup.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import groups from './groups.json';
import notes from './notes.json';
import passwords from './passwords.json';
import reminders from './reminders.json';
import settings from './settings.json';
import setup from './setup.json';
import time from './time.json';
import todos from './todos.json';
import unlock from './unlock.json';
import widgets from './widgets.json';

export default {
    accounts,
    backup,
    common,
    editor,
    errors,
    groups,
    notes,
    passwords,
    reminders,
    settings,
    setup,
    time,
    todos,
    unlock,
    widgets,
};
