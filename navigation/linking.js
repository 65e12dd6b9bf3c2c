import { getActionFromState, getStateFromPath } from '@react-navigation/native';

import { LINK_PREFIX } from '../core/links';

const CONFIG = {
    screens: {
        Tabs: { screens: { Reminders: 'reminders', Todos: 'todos' } },
        NoteEdit: 'notes/:noteId',
        WidgetChooser: 'widgets/:widgetId',
    },
};

/** Returns the navigation action for `url`, or undefined. Any app can send a URL. */
export function createLinkAction(url) {
    if (!url?.startsWith(LINK_PREFIX)) {
        return undefined;
    }
    // The query is dropped, since it would set arbitrary route params.
    const [path] = url.slice(LINK_PREFIX.length).split(/[?#]/);
    const state = getStateFromPath(path, CONFIG);
    return state && getActionFromState(state, CONFIG);
}
