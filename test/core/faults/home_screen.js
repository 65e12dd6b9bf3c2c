import { SLOT_IDS, WIDGET_NAMES } from '../../../core/widgets/widget_ids';

function createAndroidHomeScreen(launcher) {
    const reminderWidget = launcher.addWidget(WIDGET_NAMES.reminder);
    const todoWidget = launcher.addWidget(WIDGET_NAMES.todoCount);
    return {
        reminderWidgetId: String(reminderWidget.widgetId),
        getReminderCard: () => launcher.drawings.get(reminderWidget.widgetId),
        getTodoCard: () => launcher.drawings.get(todoWidget.widgetId),
    };
}

function createIosHomeScreen(widgetKit) {
    const [slotId] = SLOT_IDS;

    // After the clock is set back, the whole timeline can lie ahead, and its first entry applies.
    function getProps(widgetName) {
        const [firstEntry] = widgetKit.timelines.get(widgetName);
        return (widgetKit.getCurrentEntry(widgetName) ?? firstEntry).props;
    }

    return {
        reminderWidgetId: slotId,
        getReminderCard: () => getProps(WIDGET_NAMES.reminder).cards[slotId],
        getTodoCard: () => getProps(WIDGET_NAMES.todoCount).card,
    };
}

/** Places a Reminder and a Todo widget, and reads the card that each one shows. */
export function createHomeScreen({ platform, launcher, widgetKit }) {
    return platform === 'ios' ? createIosHomeScreen(widgetKit) : createAndroidHomeScreen(launcher);
}
