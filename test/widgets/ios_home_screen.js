import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';

import { SLOT_IDS, WIDGET_NAMES } from '../../core/widgets/widget_ids';
import { CardLayout } from '../../widgets/ios/card_layout';
import { createFakeAdapters } from '../fakes';
import { createFakeIosWidgets } from '../fakes/widgets';
import { flushPromises } from '../support/test_core';

const createNode = (type, props) => ({ type, props });

/** Evaluates the source text of a layout as the extension does: with none of the app's scope. */
export function evaluateLayout(layout, props, environment) {
    const jsxRuntime = {
        _jsx: createNode,
        _jsxs: createNode,
        _jsxDEV: createNode,
        _jsxFileName: 'widget',
    };
    return runInNewContext(`(${layout})`, { ...swiftUi, ...modifiers, ...jsxRuntime })(
        props,
        environment,
    );
}

function listNodes(node) {
    const children = [node.props.children].flat().filter((child) => child?.props);
    return [node, ...children.flatMap(listNodes)];
}

/** SwiftUI counts to and from a date by itself, so such a text is listed as its style and date. */
function describeText({ props }) {
    return props.date ? `${props.dateStyle} ${props.date.toISOString()}` : props.children;
}

function describeTree(tree) {
    const nodes = listNodes(tree);
    const findModifier = (type) =>
        nodes.flatMap(({ props }) => props.modifiers ?? []).find(({ $type }) => $type === type);
    return {
        texts: nodes.filter(({ type }) => type === swiftUi.Text).map(describeText),
        link: findModifier('widgetURL').url,
        backgroundColor: findModifier('containerBackground').style.color,
        localeIdentifier: findModifier('environment')?.value,
    };
}

/** The real adapter and layout over a fake WidgetKit. Neither core nor App is started. */
export async function createIosHomeScreen(options) {
    const adapters = await createFakeAdapters({ platform: 'ios', ...options });
    adapters.appState.setState('background');
    adapters.widgets = createFakeIosWidgets({ clock: adapters.clock, layout: CardLayout });
    const { widgetKit } = adapters.widgets;
    const unusedSlotIds = [...SLOT_IDS];

    return {
        adapters,
        system: widgetKit,
        addReminderWidget: async (widgetId = unusedSlotIds.shift()) => ({
            widgetName: WIDGET_NAMES.reminder,
            widgetId,
        }),
        addTodoWidget: async () => ({ widgetName: WIDGET_NAMES.todoCount }),
        async advanceClock(widget, durationMs) {
            await flushPromises();
            adapters.clock.advance(durationMs);
        },
        async readWidget({ widgetName, widgetId }, colorScheme = 'dark') {
            await flushPromises();
            const { props } = widgetKit.getCurrentEntry(widgetName);
            const environment = {
                colorScheme,
                widgetRenderingMode: 'fullColor',
                configuration: widgetId && { source: widgetId },
            };
            return describeTree(
                evaluateLayout(widgetKit.layouts.get(widgetName), props, environment),
            );
        },
        serializeOutput: () => JSON.stringify([...widgetKit.timelines]),
    };
}
