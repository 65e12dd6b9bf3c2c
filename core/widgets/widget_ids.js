/** The names under which plugins/widget_plugins.js registers the widgets on both platforms. */
export const WIDGET_NAMES = { reminder: 'ReminderWidget', todoCount: 'TodoCountWidget' };

// iOS gives a widget no id, so the owner selects one of these in the widget's options.
export const NEXT_REMINDER_ID = 'next';
export const SLOT_IDS = ['slot1', 'slot2', 'slot3', 'slot4'];
