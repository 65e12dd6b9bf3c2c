import { OptionRow } from './option_row';
import { Sheet } from './sheet';

/** `items` are OptionRow props. Pressing one closes the menu. */
export function MenuSheet({ items, onDismiss, ...sheetProps }) {
    return (
        <Sheet hasRows onDismiss={onDismiss} {...sheetProps}>
            {items.map(({ onPress, ...item }) => (
                <OptionRow
                    key={item.label}
                    role="menuitem"
                    onPress={() => {
                        onDismiss();
                        onPress();
                    }}
                    {...item}
                />
            ))}
        </Sheet>
    );
}
