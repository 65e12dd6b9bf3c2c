/** Themes what the system draws for the app: pickers, the share sheet and text selection menus. */
export function createAppearanceAdapter(Appearance) {
    return {
        setAppearance(appearance) {
            Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
        },
    };
}
