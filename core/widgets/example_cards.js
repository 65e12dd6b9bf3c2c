import { getTranslator } from '../../locales/i18n';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../reminders/durations';
import { createCountCard, createCountdownCard } from './cards';

const REMAINING_MS = 3 * DAY_MS + 4 * HOUR_MS + 12 * MINUTE_MS;
const OPEN_TODO_COUNT = 4;

/** What the pictures in Widget help and in the widget picker show. `data` is `{ locale, now }`. */
export function createExampleCards(data) {
    const title = getTranslator(data.locale.language)('widgets.exampleName');
    const occurrence = { noteId: 'example', title, fireAt: data.now + REMAINING_MS };
    return {
        reminder: createCountdownCard(data, occurrence),
        todoCount: createCountCard(data, OPEN_TODO_COUNT),
    };
}
