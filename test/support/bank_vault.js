import { addAccount, addNote } from './records';
import { renderApp } from './render_app';
import { pressButton } from './user_actions';

/** Adds the account Bank, with the password p@ss, and its note PIN. */
export function seedBank(core) {
    addAccount(core, { id: 'bank', name: 'Bank', password: 'p@ss' });
    addNote(core, { id: 'pin', name: 'PIN', content: 'Debit 4821', accountIds: ['bank'] });
}

/** Renders the app on Bank's detail screen. `seed` runs after `seedBank`. */
export async function openBank({ seed, ...options } = {}) {
    const core = await renderApp({
        ...options,
        seed(seedCore) {
            seedBank(seedCore);
            seed?.(seedCore);
        },
    });
    await pressButton(/^Bank/);
    return core;
}

export async function openPinNote(options) {
    const core = await openBank(options);
    await pressButton(/^PIN/);
    return core;
}

export async function openBankEditor(options) {
    const core = await openBank(options);
    await pressButton('Edit account');
    return core;
}
