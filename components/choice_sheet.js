import { MenuSheet } from './menu_sheet';

/** A single choice among `options` of `{ value, label }`. */
export function ChoiceSheet({ options, value, onChange, ...sheetProps }) {
    const items = options.map((option) => ({
        role: 'radio',
        'aria-checked': option.value === value,
        icon: option.value === value ? 'radiobox-marked' : 'radiobox-blank',
        label: option.label,
        onPress: () => onChange(option.value),
    }));
    return <MenuSheet items={items} {...sheetProps} />;
}
