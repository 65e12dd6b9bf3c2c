export const LINK_PREFIX = 'hushbell://';
export const REMINDERS_LINK = `${LINK_PREFIX}reminders`;
export const TODOS_LINK = `${LINK_PREFIX}todos`;

export function getNoteLink(noteId) {
    return `${LINK_PREFIX}notes/${encodeURIComponent(noteId)}`;
}

export function getWidgetChooserLink(widgetId) {
    return `${LINK_PREFIX}widgets/${encodeURIComponent(widgetId)}`;
}
