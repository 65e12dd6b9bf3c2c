import { subscribeToTopics, TOPICS } from '../database/commit_write';
import { resolvePendingPin } from './pinning';
import { readWidgetData } from './widget_data';

const WIDGET_TOPICS = [TOPICS.notes, TOPICS.reminders, TOPICS.todos, TOPICS.vault, TOPICS.widgets];

/** Makes every widget match the data. Never rejects. */
export function refreshWidgets(core) {
    return core.widgetQueue.enqueue(async () => {
        try {
            await resolvePendingPin(core);
            await core.widgets.update(readWidgetData(core));
        } catch (error) {
            core.crashReports.recordError(error);
        }
    });
}

export function startWidgets(core) {
    const requestRefresh = () => refreshWidgets(core);
    requestRefresh();
    return [
        subscribeToTopics(core, WIDGET_TOPICS, requestRefresh),
        // Also on leaving the app, so that the home screen opens on a current countdown.
        core.appState.subscribe(requestRefresh),
        core.localeStore.subscribe(requestRefresh),
    ];
}
