import { ErrorBoundary } from '../components/error_boundary';
import { OverlayHost } from '../components/overlay_host';
import { SystemBars } from '../components/system_bars';
import { RenderFailureScreen } from '../pages/failure/render_failure_screen';
import { LocaleProvider } from '../state/locale_context';
import { UiProvider } from '../state/ui_context';
import { ThemeProvider } from '../theme/theme_context';
import { ToastHost } from './toast_host';

/** The providers that every screen needs, with or without a working database. */
export function AppShell({ locale, appearance, onError, children }) {
    return (
        <LocaleProvider locale={locale}>
            <ThemeProvider appearance={appearance}>
                <SystemBars />
                <ErrorBoundary Fallback={RenderFailureScreen} onError={onError}>
                    <UiProvider>
                        <OverlayHost>
                            {children}
                            <ToastHost />
                        </OverlayHost>
                    </UiProvider>
                </ErrorBoundary>
            </ThemeProvider>
        </LocaleProvider>
    );
}
