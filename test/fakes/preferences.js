import { createPreferencesAdapter } from '../../adapters/preferences';

export function createFakePreferences() {
    const items = new Map();

    return createPreferencesAdapter({
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => items.set(key, value),
    });
}
