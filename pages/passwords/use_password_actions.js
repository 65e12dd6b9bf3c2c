import { useTranslation } from 'react-i18next';

import { CLIPBOARD_TIMEOUT_MS, copyAccountPassword } from '../../core/accounts/accounts';
import { SECOND_MS } from '../../core/reminders/durations';
import { useCore } from '../../state/core_context';
import { useShowToast } from '../../state/ui_context';
import { useRunCommand } from '../../state/use_action';
import { useRevealState } from '../../state/use_secret';
import { useRequestUnlock } from '../../state/use_session';

/** Reveal and copy, each of which unlocks first. One password is revealed at a time. */
export function usePasswordActions() {
    const { t } = useTranslation();
    const core = useCore();
    const requestUnlock = useRequestUnlock();
    const runCommand = useRunCommand();
    const showToast = useShowToast();
    const [revealedAccountId, setRevealedAccountId] = useRevealState();

    async function toggleReveal({ id, name }) {
        if (revealedAccountId === id) {
            setRevealedAccountId(null);
        } else if (await requestUnlock(t('unlock.reasons.revealPassword', { name }))) {
            setRevealedAccountId(id);
        }
    }

    function copyPassword({ id, name }) {
        return runCommand(async () => {
            if (await requestUnlock(t('unlock.reasons.copyPassword', { name }))) {
                await copyAccountPassword(core, id);
                core.haptics.signalSelection();
                const seconds = CLIPBOARD_TIMEOUT_MS / SECOND_MS;
                showToast({ tone: 'success', message: t('passwords.copied', { seconds }) });
            }
        });
    }

    return { revealedAccountId, toggleReveal, copyPassword };
}
