import { getTranslator } from '../../locales/i18n';
import { getNoteLink, LINK_PREFIX, TODOS_LINK } from '../links';
import { DAY_MS } from '../reminders/durations';
import { createTimeFormatter } from '../reminders/time_formatter';

// A card is the translated content of one widget: `{ type, link, title, caption }` and the fields
// of its type. It holds no null, which iOS cannot store. `data` is from `readWidgetData`.

const MAX_DISTANCE_WITHOUT_YEAR_MS = 180 * DAY_MS;

/** `state` is a key of `widgets.messages`. */
export function createMessageCard({ locale }, state, link = LINK_PREFIX) {
    const t = getTranslator(locale.language);
    return {
        type: 'message',
        state,
        link,
        title: t(`widgets.messages.${state}.title`),
        caption: t(`widgets.messages.${state}.caption`),
    };
}

export function createCountCard({ locale }, count) {
    const t = getTranslator(locale.language);
    return {
        type: 'count',
        state: 'openTodos',
        link: TODOS_LINK,
        title: t('widgets.count', { count }),
        caption: t('widgets.openTodos', { count }),
    };
}

export function createCountdownCard({ locale, now }, { noteId, title, fireAt }) {
    const t = getTranslator(locale.language);
    const { formatCountdown, formatPattern, formatTime } = createTimeFormatter(locale);
    const hasYear = Math.abs(fireAt - now) > MAX_DISTANCE_WITHOUT_YEAR_MS;
    return {
        type: 'countdown',
        link: getNoteLink(noteId),
        title,
        caption: t('widgets.dueTime', {
            day: formatPattern(fireAt, hasYear ? 'weekdayDate' : 'weekdayMonthDay'),
            time: formatTime(fireAt),
        }),
        countdown: formatCountdown(fireAt, now),
        dueAt: fireAt,
        isOverdue: fireAt <= now,
    };
}

export function createTodoCard(data) {
    if (data.status !== 'ready') {
        return createMessageCard(data, data.status);
    }
    return data.openTodoCount === 0
        ? createMessageCard(data, 'allDone', TODOS_LINK)
        : createCountCard(data, data.openTodoCount);
}
