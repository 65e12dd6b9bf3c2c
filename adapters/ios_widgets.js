import { SLOT_IDS, WIDGET_NAMES } from '../core/widgets/widget_ids';
import { createReminderEntries, createTodoEntries } from '../widgets/ios/timeline_entries';

const WIDGETS_DIRECTORY_PATTERN = /^file:\/\/(.+)\/ExpoWidgets\/$/;

/** `layout` is the widget function, which Babel has replaced with its source text. */
export function createIosWidgetsAdapter({ ExpoWidgets, nativeModule, layout }) {
    // Most writes change nothing that a widget shows, and then no timeline is built.
    const storedSignatures = new Map();
    let lastUpdateAt = 0;
    let isExcludedFromBackup = false;

    function storeTimeline(widgetName, inputs, createEntries) {
        const signature = JSON.stringify(inputs);
        if (storedSignatures.get(widgetName) !== signature) {
            ExpoWidgets.createWidget(widgetName, layout).updateTimeline(createEntries());
            storedSignatures.set(widgetName, signature);
        }
    }

    // Timelines hold note names, and are stored in Library/Preferences of the app group.
    function excludeTimelinesFromBackup() {
        if (!isExcludedFromBackup) {
            const [, groupPath] = ExpoWidgets.widgetsDirectory.match(WIDGETS_DIRECTORY_PATTERN);
            nativeModule.excludeFromBackup(`${decodeURI(groupPath)}/Library`);
            isExcludedFromBackup = true;
        }
    }

    return {
        platform: 'ios',
        listBindableIds: async () => SLOT_IDS,
        async update(data) {
            const { status, now, locale, nextNotes, boundNotes } = data;
            // A timeline starts when it is built, so it is wrong after the clock is set back.
            if (now < lastUpdateAt) {
                storedSignatures.clear();
            }
            lastUpdateAt = now;
            storeTimeline(WIDGET_NAMES.reminder, [status, locale, nextNotes, [...boundNotes]], () =>
                createReminderEntries(data),
            );
            storeTimeline(WIDGET_NAMES.todoCount, [status, locale, data.openTodoCount], () =>
                createTodoEntries(data),
            );
            excludeTimelinesFromBackup();
        },
    };
}
