import { Chip } from './chip';
import { ChipRow } from './chip_row';

/** A single choice among `options` of `{ value, label }`. `children` are extra chips. */
export function ChoiceChips({ label, options, value, onChange, children }) {
    return (
        <ChipRow role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    role="radio"
                    aria-checked={option.value === value}
                    label={option.label}
                    tone={option.value === value ? 'selected' : 'neutral'}
                    onPress={() => onChange(option.value)}
                />
            ))}
            {children}
        </ChipRow>
    );
}
