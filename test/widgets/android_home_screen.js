import { AppRegistry, NativeModules } from 'react-native';

import { createAndroidWidgetsAdapter } from '../../adapters/android_widgets';
import { WIDGET_NAMES } from '../../core/widgets/widget_ids';
import { createWidgetTaskHandler } from '../../widgets/android/task_handler';
import { createFakeAdapters } from '../fakes';
import { createFakeLauncher } from '../fakes/launcher';
import { flushPromises } from '../support/test_core';

// The library reads its native module when it loads, so it cannot be imported above.
NativeModules.AndroidWidget = {};
const loadLibrary = () => require('react-native-android-widget');
const loadViews = () => require('../../widgets/android/render_card');

function listTexts({ props, children }) {
    const isText = props.text !== undefined && props.fontFamily !== 'MaterialDesignIcons';
    return isText ? [props.text] : children.flatMap(listTexts);
}

/** Registers the handler as index.js does, and returns the headless task that Android runs. */
function registerHeadlessTask(adapters) {
    const registration = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    loadLibrary().registerWidgetTaskHandler(createWidgetTaskHandler(adapters));
    const [, getTask] = registration.mock.lastCall;
    registration.mockRestore();
    return getTask();
}

/** The real handler, views and library over a fake launcher. Neither core nor App is started. */
export async function createAndroidHomeScreen(options) {
    const launcher = createFakeLauncher();
    Object.assign(NativeModules.AndroidWidget, launcher.nativeModule);
    const adapters = await createFakeAdapters({ platform: 'android', ...options });
    adapters.appState.setState('background');
    adapters.widgets = createAndroidWidgetsAdapter({
        AndroidWidget: loadLibrary(),
        nativeModule: launcher.nativeModule,
        renderCard: loadViews().renderCard,
    });
    const runTask = registerHeadlessTask(adapters);
    const sendAction = (widget, widgetAction) => runTask({ ...widget, widgetAction });

    async function addWidget(widgetName) {
        const widget = launcher.addWidget(widgetName);
        await sendAction(widget, 'WIDGET_ADDED');
        return widget;
    }

    return {
        adapters,
        system: launcher,
        sendAction,
        addReminderWidget: () => addWidget(WIDGET_NAMES.reminder),
        addTodoWidget: () => addWidget(WIDGET_NAMES.todoCount),
        /** Ends with the periodic refresh of `widget`. */
        async advanceClock(widget, durationMs) {
            await flushPromises();
            adapters.clock.advance(durationMs);
            await sendAction(widget, 'WIDGET_UPDATE');
        },
        async readWidget({ widgetId }, colorScheme = 'dark') {
            await flushPromises();
            const tree = launcher.drawings.get(widgetId)[colorScheme];
            const { clickActionData, backgroundColor, accessibilityLabel } = tree.props;
            return {
                texts: listTexts(tree),
                link: clickActionData.uri,
                backgroundColor,
                accessibilityLabel,
            };
        },
        serializeOutput: () => JSON.stringify([...launcher.drawings]),
    };
}
