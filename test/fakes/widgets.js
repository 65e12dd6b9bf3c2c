import { createAndroidWidgetsAdapter } from '../../adapters/android_widgets';
import { createIosWidgetsAdapter } from '../../adapters/ios_widgets';
import { createFakeLauncher } from './launcher';
import { createFakeWidgetKit } from './widget_kit';

function createFakeAndroidWidgets() {
    const launcher = createFakeLauncher();
    const { nativeModule } = launcher;
    const AndroidWidget = {
        getWidgetInfo: nativeModule.getWidgetInfo,
        requestPinWidget: ({ widgetName }) => nativeModule.requestPinWidget(widgetName),
        async requestWidgetUpdateById({ widgetName, widgetId, renderWidget }) {
            nativeModule.drawWidgetById(renderWidget(), widgetName, widgetId);
        },
    };
    const renderCard = (card) => card;
    return {
        ...createAndroidWidgetsAdapter({ AndroidWidget, nativeModule, renderCard }),
        launcher,
    };
}

export function createFakeIosWidgets({ clock, layout }) {
    const widgetKit = createFakeWidgetKit(clock);
    const { library: ExpoWidgets, nativeModule } = widgetKit;
    return { ...createIosWidgetsAdapter({ ExpoWidgets, nativeModule, layout }), widgetKit };
}

/**
 * The phone's adapter with its `launcher` or `widgetKit`. The views import React Native, so they
 * are left out, and an Android drawing is the card itself. test/widgets/ runs the real views.
 */
export function createFakeWidgets({ platform, clock }) {
    return platform === 'ios' ? createFakeIosWidgets({ clock }) : createFakeAndroidWidgets();
}
