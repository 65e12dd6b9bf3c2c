import { Badge } from '../../components/badge';
import { HOUR_MS } from '../../core/reminders/durations';
import { useLocale } from '../../state/locale_context';
import { useTick } from '../../state/tick_context';

function getUrgencyTone(remainingMs) {
    if (remainingMs <= 0) {
        return 'error';
    }
    return remainingMs < HOUR_MS ? 'warning' : 'neutral';
}

/** The time left until `dueAt`. `isCompact` shows a bell and the largest unit only. */
export function TimeMonitor({ dueAt, isCompact, tone }) {
    const { formatCountdown } = useLocale();
    const label = useTick((now) => formatCountdown(dueAt, now, isCompact ? 1 : undefined));
    const urgencyTone = useTick((now) => getUrgencyTone(dueAt - now));
    const hasIcon = isCompact && urgencyTone !== 'error';
    return <Badge label={label} icon={hasIcon && 'bell-outline'} tone={tone ?? urgencyTone} />;
}
