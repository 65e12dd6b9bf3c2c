import { useState } from 'react';

import { ChoiceSheet } from '../../components/choice_sheet';
import { NavigationRow } from '../../components/navigation_row';
import { useRunCommand } from '../../state/use_action';

/** A setting that is one of `choices`, each named by `getChoiceLabel`. */
export function ChoiceRow({ icon, label, hint, choices, getChoiceLabel, value, onSave }) {
    const runCommand = useRunCommand();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <NavigationRow
                icon={icon}
                label={label}
                value={getChoiceLabel(value)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ChoiceSheet
                    title={label}
                    subtitle={hint}
                    options={choices.map((choice) => ({
                        value: choice,
                        label: getChoiceLabel(choice),
                    }))}
                    value={value}
                    onChange={(choice) => runCommand(() => onSave(choice))}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
