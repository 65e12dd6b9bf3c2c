import { createTodoCard } from '../core/widgets/cards';
import { createReminderCard } from '../core/widgets/reminder_timeline';
import { WIDGET_NAMES } from '../core/widgets/widget_ids';

/** `renderCard(card, { width, height })` returns the library's `{ light, dark }` elements. */
export function createAndroidWidgetsAdapter({ AndroidWidget, nativeModule, renderCard }) {
    // Drawing writes two bitmaps, so a widget with unchanged content and size is skipped.
    const drawnSignatures = new Map();
    let isRefreshScheduled = null;

    function setRefreshScheduled(isNeeded) {
        if (isNeeded === isRefreshScheduled) {
            return;
        }
        if (isNeeded) {
            nativeModule.scheduleWidgetRefresh();
        } else {
            nativeModule.cancelWidgetRefresh();
        }
        isRefreshScheduled = isNeeded;
    }

    async function drawWidget(data, { widgetName, widgetId, width, height }) {
        const card =
            widgetName === WIDGET_NAMES.reminder
                ? createReminderCard(data, String(widgetId))
                : createTodoCard(data);
        const signature = JSON.stringify([card, width, height]);
        if (drawnSignatures.get(widgetId) === signature) {
            return;
        }
        // Not `requestWidgetUpdate`, which resolves before drawing and leaves errors unhandled.
        await AndroidWidget.requestWidgetUpdateById({
            widgetName,
            widgetId,
            renderWidget: (size) => renderCard(card, size),
        });
        drawnSignatures.set(widgetId, signature);
    }

    return {
        platform: 'android',
        async listBindableIds() {
            const widgets = await AndroidWidget.getWidgetInfo(WIDGET_NAMES.reminder);
            return widgets.map(({ widgetId }) => String(widgetId));
        },
        async update(data) {
            const widgets = [
                ...(await AndroidWidget.getWidgetInfo(WIDGET_NAMES.reminder)),
                ...(await AndroidWidget.getWidgetInfo(WIDGET_NAMES.todoCount)),
            ];
            for (const widget of widgets) {
                await drawWidget(data, widget);
            }
            setRefreshScheduled(widgets.length > 0);
        },
        requestPin: () => AndroidWidget.requestPinWidget({ widgetName: WIDGET_NAMES.reminder }),
        invalidate(widgetId) {
            drawnSignatures.delete(Number(widgetId));
        },
    };
}
