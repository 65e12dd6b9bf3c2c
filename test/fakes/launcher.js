/**
 * Android's home screen. `nativeModule` has the native methods of react-native-android-widget and
 * the widget functions of the local module. As on the phone, a widget id is a number.
 */
export function createFakeLauncher() {
    const widgets = new Map();
    let lastWidgetId = 0;

    const launcher = {
        /** What was last drawn for each widget id. */
        drawings: new Map(),
        /** The widget name of each pin request. A request adds no widget by itself. */
        pinRequests: [],
        isPinSupported: true,
        isRefreshScheduled: false,
        isFailing: false,
        /** Returns the widget's info. Like `removeWidget`, it does not run the task handler. */
        addWidget(widgetName, size = { width: 346, height: 164 }) {
            lastWidgetId += 1;
            widgets.set(lastWidgetId, { widgetName, widgetId: lastWidgetId, ...size });
            return widgets.get(lastWidgetId);
        },
        removeWidget: ({ widgetId }) => widgets.delete(widgetId),

        nativeModule: {
            async getWidgetInfo(widgetName) {
                if (launcher.isFailing) {
                    throw new Error('AppWidgetManager is unavailable');
                }
                return [...widgets.values()].filter((widget) => widget.widgetName === widgetName);
            },
            drawWidgetById(drawing, widgetName, widgetId) {
                launcher.drawings.set(widgetId, drawing);
            },
            async requestPinWidget(widgetName) {
                launcher.pinRequests.push(widgetName);
                return launcher.isPinSupported;
            },
            scheduleWidgetRefresh() {
                launcher.isRefreshScheduled = true;
            },
            cancelWidgetRefresh() {
                launcher.isRefreshScheduled = false;
            },
        },
    };
    return launcher;
}
