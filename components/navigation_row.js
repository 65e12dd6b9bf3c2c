import { AppText } from './app_text';
import { Icon } from './icon';
import { OptionRow } from './option_row';

/** An OptionRow that opens a screen or a sheet, and shows the current `value`. */
export function NavigationRow({ value, ...props }) {
    return (
        <OptionRow trailing={<Icon name="chevron-right" size="sm" color="textMuted" />} {...props}>
            {value && (
                <AppText variant="detail" color="textMuted">
                    {value}
                </AppText>
            )}
        </OptionRow>
    );
}
