import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

import { describeSecret } from '../core/vault/secrets';
import { useCore } from './core_context';
import { useQuery } from './use_query';
import { useIsUnlocked, useLockEffect } from './use_session';

function describeShownSecret(core, { owner, isShown }) {
    return isShown ? describeSecret(core, owner) : { status: 'locked' };
}

/** Returns `describeSecret` of `owner`. Nothing is decrypted while `isShown` is false. */
export function useSecret(owner, isShown = true) {
    const isUnlocked = useIsUnlocked();
    return useQuery(describeShownSecret, { owner, isShown: isShown && isUnlocked });
}

/** State that returns to null on lock, on leaving the screen and in the background. */
export function useRevealState() {
    const { sessionStore } = useCore();
    const navigation = useContext(NavigationContext);
    const [revealed, setRevealed] = useState(null);

    useEffect(() => navigation?.addListener('blur', () => setRevealed(null)), [navigation]);
    useEffect(
        () => sessionStore.subscribe(({ isCovered }) => isCovered && setRevealed(null)),
        [sessionStore],
    );
    useLockEffect(() => setRevealed(null));

    return [revealed, setRevealed];
}

/** The reveal props of a PasswordField. */
export function useRevealToggle() {
    const [isRevealed, setIsRevealed] = useRevealState();
    return { isRevealed: Boolean(isRevealed), onToggleReveal: () => setIsRevealed(!isRevealed) };
}
