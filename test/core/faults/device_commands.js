import fc from 'fast-check';

import { MINUTE_MS } from '../../../core/reminders/durations';
import { LANGUAGE_PREFERENCES } from '../../../core/settings/language';
import { AUTO_LOCK_MINUTES, savePreferences } from '../../../core/settings/preferences';
import { durations, instants, timeZones } from './arbitraries';
import { restartApp, runInBackground } from './phone';

export const DEVICE_COMMANDS = {
    savePreferences: {
        weight: 2,
        input: {
            language: fc.constantFrom(...LANGUAGE_PREFERENCES),
            autoLockMin: fc.constantFrom(...AUTO_LOCK_MINUTES),
        },
        run: ({ core }, preferences) => savePreferences(core, preferences),
        apply({ vault }, preferences) {
            vault.preferences = { ...preferences };
        },
    },

    waitInForeground: {
        weight: 2,
        input: { durationMs: durations },
        run: ({ core }, { durationMs }) => core.clock.advance(durationMs),
    },

    waitInBackground: {
        weight: 2,
        input: { durationMs: durations },
        run: ({ core }, { durationMs }) =>
            runInBackground(core, () => core.clock.advance(durationMs)),
        apply(model, { durationMs }) {
            model.isUnlocked &&= durationMs < model.vault.preferences.autoLockMin * MINUTE_MS;
        },
    },

    setClock: {
        weight: 4,
        input: { now: instants },
        run({ core }, { now }) {
            runInBackground(core, () => {
                core.clock.setNow(now);
                // Delivers the notifications that the new time has passed.
                core.clock.advance(0);
            });
        },
    },

    setTimeZone: {
        weight: 1,
        input: { timeZone: timeZones },
        run: ({ core }, { timeZone }) =>
            runInBackground(core, () => core.locale.setTimeZone(timeZone)),
        apply(model, { timeZone }) {
            model.timeZone = timeZone;
        },
    },

    restart: {
        weight: 2,
        input: { downtimeMs: durations },
        run: (phone, { downtimeMs }) => restartApp(phone, downtimeMs),
        apply(model) {
            model.isUnlocked = false;
        },
    },
};
