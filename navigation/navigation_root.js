import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { useCore } from '../state/core_context';
import { useTheme } from '../theme/theme_context';
import { createLinkAction } from './linking';
import { StackNavigator } from './stack_navigator';

const DOCUMENT_TITLE = { enabled: false };

export function NavigationRoot({ opensInitialUrl }) {
    const { links, crashReports } = useCore();
    const { colors, colorScheme } = useTheme();
    const navigationRef = useNavigationContainerRef();

    const navigationTheme = useMemo(
        () => ({
            ...DefaultTheme,
            dark: colorScheme === 'dark',
            colors: { ...DefaultTheme.colors, background: colors.background },
        }),
        [colors, colorScheme],
    );

    useEffect(() => {
        function openUrl(url) {
            const action = createLinkAction(url);
            if (action) {
                navigationRef.dispatch(action);
            }
        }
        if (opensInitialUrl) {
            links.getInitialUrl().then(openUrl, crashReports.recordError);
        }
        return links.subscribe(openUrl);
    }, [crashReports, links, navigationRef, opensInitialUrl]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            documentTitle={DOCUMENT_TITLE}
        >
            <StackNavigator />
        </NavigationContainer>
    );
}
