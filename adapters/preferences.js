const STORAGE_KEY = 'preferences';

export function createPreferencesAdapter(AsyncStorage) {
    return {
        async read() {
            const json = await AsyncStorage.getItem(STORAGE_KEY);
            return json === null ? null : JSON.parse(json);
        },
        async write({ language, autoLockMin }) {
            await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ language, autoLockMin }));
        },
    };
}
