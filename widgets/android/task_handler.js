import { resolveLocale } from '../../core/settings/language';
import { readPreferenceCopy, refreshLocale } from '../../core/settings/preferences';
import { startCore } from '../../core/start_core';
import { unbindWidget } from '../../core/widgets/bindings';
import { refreshWidgets } from '../../core/widgets/refresh';

async function drawUnavailableState(adapters) {
    const { language } = await readPreferenceCopy(adapters);
    await adapters.widgets.update({
        status: 'unavailable',
        now: adapters.clock.getNow(),
        locale: resolveLocale(adapters.locale, language),
    });
}

async function runWidgetTask(adapters, { widgetAction, widgetInfo }) {
    const widgetId = String(widgetInfo.widgetId);
    adapters.widgets.invalidate(widgetId);

    const core = await startCore(adapters).catch(() => null);
    if (!core) {
        await drawUnavailableState(adapters);
        return;
    }
    if (widgetAction === 'WIDGET_DELETED') {
        unbindWidget(core, widgetId);
    }
    // The runtime can outlive a change of zone or language without returning to the foreground.
    refreshLocale(core);
    await refreshWidgets(core);
}

/** Runs with or without a mounted App. Never rejects: a rejected task lasts until its timeout. */
export function createWidgetTaskHandler(adapters) {
    return (task) => runWidgetTask(adapters, task).catch(adapters.crashReports.recordError);
}
