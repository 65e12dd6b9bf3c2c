import { SECOND_MS } from './durations';
import { reconcileNotifications } from './notifications';
import { advanceRepeats, hasReminderDueBetween } from './reminders';

/**
 * Calls `onTick(now)` at once and on each whole second, until the returned function is called.
 * A repeat that comes due moves on even if notifications are denied and none is delivered.
 */
export function startTicker(core, onTick) {
    let previousNow = core.clock.getNow();
    let cancelTimer;

    function handleTick() {
        const now = core.clock.getNow();
        if (now < previousNow || hasReminderDueBetween(core, previousNow, now)) {
            reconcileNotifications(core);
        }
        previousNow = now;
        // The timer starts first, so that `onTick` can stop the ticker.
        cancelTimer = core.clock.startTimer(handleTick, SECOND_MS - (now % SECOND_MS));
        onTick(now);
    }

    advanceRepeats(core, previousNow);
    handleTick();
    return () => cancelTimer();
}
