// UserDefaults raises an exception for a value that is not a property list.
function assertPropertyList(value) {
    if (value === null || value === undefined) {
        throw new TypeError(`Timeline props must be a property list, got ${value}`);
    }
    if (typeof value === 'object') {
        Object.values(value).forEach(assertPropertyList);
    }
}

/** The storage that the app shares with its iOS widget extension. `library` is expo-widgets. */
export function createFakeWidgetKit(clock) {
    const widgetKit = {
        /** Both are keyed by widget name. */
        layouts: new Map(),
        timelines: new Map(),
        reloadCount: 0,
        isFailing: false,
        backupExclusions: [],
        /** The entry that the widget shows at the clock's time, with no JavaScript of the app. */
        getCurrentEntry: (widgetName) =>
            widgetKit.timelines.get(widgetName).findLast(({ date }) => date <= clock.getNow()),

        library: {
            widgetsDirectory: 'file:///AppGroup/ExpoWidgets/',
            createWidget(widgetName, layout) {
                widgetKit.layouts.set(widgetName, layout);
                return { updateTimeline: (entries) => storeTimeline(widgetName, entries) };
            },
        },
        nativeModule: { excludeFromBackup: (path) => widgetKit.backupExclusions.push(path) },
    };

    function storeTimeline(widgetName, entries) {
        if (widgetKit.isFailing) {
            throw new Error(`Cannot update the timeline of ${widgetName} without a layout`);
        }
        entries.forEach(({ props }) => assertPropertyList(props));
        widgetKit.timelines.set(widgetName, entries);
        widgetKit.reloadCount += 1;
    }

    return widgetKit;
}
